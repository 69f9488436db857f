import { act, screen, waitFor } from '@testing-library/react-native';

import { invalidateTags, queryClient } from '@/api';
import type { StayRequest } from '@/api/generated';
import { readChunkedText } from '@/lib/chunked-storage';
import type { Adapters } from '@/platform';
import { useExactLocations } from '@/stores/exact-locations';
import { clearSession } from '@/stores/session';
import { apiMock, renderScreen } from '@/testing';
import { buildStayRequest, exactLocation } from '@/testing/stay-builders';

import { ArrivalCard } from './ArrivalCard';
import { useExactLocationSync } from './use-exact-location-sync';

const DETAIL_PATH = '/requests/request-id';
const acceptedStay = buildStayRequest({ status: 'accepted' });
const cancelledStay = buildStayRequest({ status: 'cancelled' });

function SyncedArrivalCard() {
  useExactLocationSync();
  return <ArrivalCard request={acceptedStay} />;
}

function mockList(request: StayRequest) {
  apiMock.onGet(/^\/requests\?/).reply(200, { items: [request] });
}

function readStoredText({ secureStorage }: Adapters) {
  return readChunkedText(secureStorage, 'exactLocations');
}

/** Renders until an accepted stay's address is stored. Every later request fails unless it is mocked. */
async function storeAddress() {
  mockList(acceptedStay);
  apiMock.onGet(DETAIL_PATH).reply(200, { ...acceptedStay, exactLocation });
  const { adapters } = renderScreen(SyncedArrivalCard);
  await waitFor(async () => expect(await readStoredText(adapters)).toContain(exactLocation.address));
  apiMock.resetHandlers();
  return adapters;
}

function restartApp(adapters: Adapters) {
  screen.unmount();
  queryClient.clear();
  useExactLocations.setState({ entries: [] });
  renderScreen(SyncedArrivalCard, { adapters });
}

beforeEach(() => useExactLocations.setState({ entries: [] }));
afterEach(() => jest.useRealTimers());

test('the address never enters the query cache', async () => {
  await storeAddress();
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain(exactLocation.address);
});

test('the address is readable after a restart without a network', async () => {
  restartApp(await storeAddress());

  expect(await screen.findByText(exactLocation.address)).toBeOnTheScreen();
});

test.each([
  ['list', () => mockList(cancelledStay)],
  ['detail', () => apiMock.onGet(DETAIL_PATH).reply(200, cancelledStay)],
])('the address is removed when the %s reveals a cancellation', async (_, mockCancellation) => {
  const adapters = await storeAddress();
  mockCancellation();

  void invalidateTags('stay');

  await waitFor(async () => expect(await readStoredText(adapters)).toBe(''));
});

test('the address is removed without a network on the day after check-out', async () => {
  const adapters = await storeAddress();
  jest.useFakeTimers({
    now: new Date('2099-03-16T12:00:00Z'),
    doNotFake: ['setImmediate', 'clearImmediate'],
  });

  restartApp(adapters);

  await waitFor(async () => expect(await readStoredText(adapters)).toBe(''));
});

test('the address is removed at sign-out', async () => {
  const adapters = await storeAddress();

  await act(() => clearSession(adapters));

  expect(await readStoredText(adapters)).toBe('');
});
