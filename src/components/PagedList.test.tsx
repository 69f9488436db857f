import { fireEvent, screen } from '@testing-library/react-native';

import { usePagedQuery, type Page } from '@/api';
import { renderScreen } from '@/testing';

import { AppText } from './AppText';
import { PagedList } from './PagedList';

const fetchPage = jest.fn<Promise<Page<{ id: string }>>, []>();

function CityList() {
  const query = usePagedQuery({ queryKey: ['cities'], queryFn: fetchPage });
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <AppText>{item.id}</AppText>}
      empty={<AppText>No cities</AppText>}
    />
  );
}

beforeEach(() => fetchPage.mockReset());

test('a list without rows shows its empty state', async () => {
  fetchPage.mockResolvedValue({ items: [] });
  renderScreen(CityList);
  expect(await screen.findByText('No cities')).toBeOnTheScreen();
});

test('a failed load does not look like an empty list', async () => {
  fetchPage.mockRejectedValue(new Error('request failed'));
  renderScreen(CityList);
  await screen.findByText('We couldn’t load this');
  expect(screen.queryByText('No cities')).not.toBeOnTheScreen();
});

test('the next page loads when the end is visible', async () => {
  fetchPage
    .mockResolvedValueOnce({ items: [{ id: 'Lisbon' }], nextCursor: 'next' })
    .mockResolvedValueOnce({ items: [{ id: 'Nairobi' }] });
  renderScreen(CityList);
  expect(await screen.findByText('Nairobi')).toBeOnTheScreen();
});

test('a failed next page can be retried', async () => {
  fetchPage
    .mockResolvedValueOnce({ items: [{ id: 'Lisbon' }], nextCursor: 'next' })
    .mockRejectedValueOnce(new Error('request failed'))
    .mockResolvedValueOnce({ items: [{ id: 'Nairobi' }] });
  renderScreen(CityList);
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('Nairobi')).toBeOnTheScreen();
});
