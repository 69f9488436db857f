import { onlineManager, useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { queryClient } from '@/api';
import { client } from '@/api/generated/client.gen';
import { apiMock, renderScreen } from '@/testing';

import { AppText } from './AppText';
import { QueryContent } from './QueryContent';

function Greeting() {
  const query = useQuery({
    queryKey: ['greeting'],
    queryFn: async () => (await client.instance.get<string>('/greeting')).data,
  });
  return (
    <QueryContent query={query}>
      {(greeting) => <AppText>{`${greeting} (${query.status})`}</AppText>}
    </QueryContent>
  );
}

test('a skeleton shows while loading', () => {
  apiMock.onGet('/greeting').reply(() => new Promise(() => {}));
  renderScreen(Greeting);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('Retry loads the content after a failure', async () => {
  apiMock.onGet('/greeting').replyOnce(500).onGet('/greeting').replyOnce(200, 'Hello');
  renderScreen(Greeting);
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('Hello (success)')).toBeOnTheScreen();
});

test('a 404 shows that the record is no longer available', async () => {
  apiMock.onGet('/greeting').reply(404, { code: 'not_found', message: 'not found' });
  renderScreen(Greeting);
  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('being offline without cached data has its own state', async () => {
  onlineManager.setOnline(false);
  apiMock.onGet('/greeting').networkError();
  renderScreen(Greeting);
  expect(await screen.findByText('Not saved on this phone yet')).toBeOnTheScreen();
});

test('cached content stays when a refetch fails', async () => {
  queryClient.setQueryData(['greeting'], 'Hello');
  apiMock.onGet('/greeting').networkError();
  renderScreen(Greeting);
  await act(() => queryClient.refetchQueries());
  expect(await screen.findByText('Hello (error)')).toBeOnTheScreen();
});
