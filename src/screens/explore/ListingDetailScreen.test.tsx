import { dehydrate } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';

import { queryClient } from '@/api';
import type { ListingDetail } from '@/api/generated';
import { ListingRow } from '@/components/ListingRow';
import { setExploreFilters } from '@/stores/explore';
import { apiMock, buildErrorBody, buildMemberSummary, renderScreen } from '@/testing';
import { buildListingDetail, buildListingSummary } from '@/testing/listing-builders';

import { ListingDetailScreen } from './ListingDetailScreen';

const params = { listingId: 'listing-id' };

async function renderListing(overrides: Partial<ListingDetail> = {}) {
  apiMock.onGet('/listings/listing-id').reply(200, buildListingDetail(overrides));
  const result = renderScreen(ListingDetailScreen, { params });
  await screen.findByRole('heading', { name: 'House rules' });
  return result;
}

async function openFromRow(title: string) {
  const row = renderScreen(() => <ListingRow listing={buildListingSummary({ title })} />);
  await userEvent.press(screen.getByText(title));
  row.unmount();
  renderScreen(ListingDetailScreen, { params });
}

beforeEach(() => setExploreFilters({}));

test('shows the row’s data while the detail loads', async () => {
  apiMock.onGet('/listings/listing-id').reply(() => new Promise(() => {}));

  await openFromRow('Brick loft');

  expect(await screen.findByRole('heading', { name: 'Brick loft' })).toBeOnTheScreen();
});

test('replaces the row’s data when the listing is gone', async () => {
  apiMock.onGet('/listings/listing-id').reply(404, buildErrorBody('not_found'));

  await openFromRow('Brick loft');

  expect(await screen.findByText('This home is no longer available')).toBeOnTheScreen();
});

test('carries the search’s dates and guests to the request form', async () => {
  const dates = { checkIn: '2099-03-12', checkOut: '2099-03-15' };
  setExploreFilters({ dates, guests: 2 });
  const { onNavigate } = await renderListing({
    availableNights: [{ start: '2099-03-12', end: '2099-03-14' }],
  });

  await userEvent.press(screen.getByRole('button', { name: 'Request stay' }));

  expect(onNavigate).toHaveBeenCalledWith('RequestForm', { ...params, ...dates, guests: 2 });
});

test('drops the parts of the search that the listing cannot satisfy', async () => {
  setExploreFilters({ dates: { checkIn: '2099-03-12', checkOut: '2099-03-16' }, guests: 5 });
  const { onNavigate } = await renderListing({
    capacity: 2,
    availableNights: [{ start: '2099-03-12', end: '2099-03-14' }],
  });

  await userEvent.press(screen.getByRole('button', { name: 'Request stay' }));

  expect(onNavigate).toHaveBeenCalledWith('RequestForm', { ...params, guests: 2 });
});

test('carries the dates selected on the calendar to the request form', async () => {
  const { onNavigate } = await renderListing();

  await userEvent.press(screen.getByTestId('day-2099-03-20'));
  await userEvent.press(screen.getByTestId('day-2099-03-22'));
  await userEvent.press(screen.getByRole('button', { name: 'Request stay' }));

  expect(onNavigate).toHaveBeenCalledWith(
    'RequestForm',
    expect.objectContaining({ checkIn: '2099-03-20', checkOut: '2099-03-22' }),
  );
});

test('offers its host the editor', async () => {
  const { onNavigate } = await renderListing({ host: buildMemberSummary({ id: 'viewer-id' }) });

  await userEvent.press(screen.getByRole('button', { name: 'Edit listing' }));

  expect(onNavigate).toHaveBeenCalledWith('ListingEditor', params);
});

test.each([
  ['paused', 'Paused'],
  ['not_accepting_guests', 'Not hosting now'],
  ['no_available_nights', 'No open dates'],
] as const)('explains %s in place of the request button', async (unavailableReason, expectedText) => {
  await renderListing({ unavailableReason });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Request stay' })).toBeNull();
});

test('reports the listing from its menu', async () => {
  const { onNavigate } = await renderListing();

  await userEvent.press(screen.getByRole('button', { name: 'Listing options' }));
  await userEvent.press(await screen.findByText('Report listing'));

  expect(onNavigate).toHaveBeenCalledWith('Report', { targetType: 'listing', targetId: 'listing-id' });
});

test('keeps the exact address out of the query cache', async () => {
  await renderListing({ exactLocation: { address: 'Rua da Verónica 48', lat: 38.7175, lng: -9.1283 } });

  expect(JSON.stringify(dehydrate(queryClient))).not.toContain('Verónica');
});
