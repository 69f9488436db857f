import { screen, userEvent } from '@testing-library/react-native';

import { setExploreFilters } from '@/stores/explore';
import { apiMock, buildErrorBody, renderScreen } from '@/testing';
import { buildListingSummary, buildPlace } from '@/testing/listing-builders';

import { ExploreScreen } from './ExploreScreen';

const lisbon = buildPlace();

beforeEach(() => setExploreFilters({}));

test('opens the listing of a card', async () => {
  apiMock
    .onGet(/^\/listings/)
    .reply(200, { items: [buildListingSummary({ id: 'loft', title: 'Brick loft' })] });
  const { onNavigate } = renderScreen(ExploreScreen);

  await userEvent.press(await screen.findByRole('button', { name: /Brick loft/ }));

  expect(onNavigate).toHaveBeenCalledWith('ListingDetail', { listingId: 'loft' });
});

test('searches in the selected city', async () => {
  apiMock.onGet(/^\/places/).reply(200, [lisbon]);
  apiMock.onGet('/listings?guests=1').reply(200, { items: [] });
  apiMock
    .onGet(`/listings?placeId=${lisbon.id}&guests=1`)
    .reply(200, { items: [buildListingSummary({ title: 'Tiled house' })] });
  renderScreen(ExploreScreen);

  await userEvent.press(screen.getByRole('button', { name: 'Anywhere' }));
  await userEvent.paste(screen.getByLabelText('Search cities and towns'), 'lisb');
  await userEvent.press(await screen.findByRole('button', { name: 'Lisbon, Portugal' }));

  expect(await screen.findByText('Tiled house')).toBeOnTheScreen();
});

test('invites the first host when the community has no listings', async () => {
  apiMock.onGet(/^\/listings/).reply(200, { items: [] });
  const { onNavigate } = renderScreen(ExploreScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'List your home' }));

  expect(onNavigate).toHaveBeenCalledWith('ListingEditor', undefined);
});

test('offers a prefilled travel plan when a search finds nothing', async () => {
  setExploreFilters({ place: lisbon, dates: { checkIn: '2099-03-12', checkOut: '2099-03-15' } });
  apiMock.onGet(/^\/listings/).reply(200, { items: [], nearbyMemberCount: 9 });
  const { onNavigate } = renderScreen(ExploreScreen);

  await screen.findByText(/9 fellows live there/);
  await userEvent.press(screen.getByRole('button', { name: 'Share a travel plan' }));

  expect(onNavigate).toHaveBeenCalledWith('PostComposer', {
    kind: 'travel',
    placeId: lisbon.id,
    travelFrom: '2099-03-12',
    travelTo: '2099-03-15',
  });
});

test('loads the list on Retry after a failure', async () => {
  apiMock.onGet('/listings?guests=1').replyOnce(500, buildErrorBody('internal_error'));
  apiMock
    .onGet('/listings?guests=1')
    .replyOnce(200, { items: [buildListingSummary({ title: 'Brick loft' })] });
  renderScreen(ExploreScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Brick loft')).toBeOnTheScreen();
});
