import AsyncStorage from '@react-native-async-storage/async-storage';

import { setSessionToken } from '@/stores/session/token';
import { apiMock, buildViewer } from '@/testing';

import { queryClient } from '.';
import { persistCacheChanges, restoreCache } from './cache-persistence';
import { getViewerOptions } from './generated/@tanstack/react-query.gen';

const DAY_MS = 24 * 60 * 60 * 1000;

let stopPersisting: () => void;

async function restartApp(delayMs = 0) {
  await jest.advanceTimersByTimeAsync(5000 + delayMs);
  stopPersisting();
  queryClient.clear();
  await restoreCache();
}

async function failViewerRefetch() {
  queryClient.setQueryData(getViewerOptions().queryKey, buildViewer());
  apiMock.onGet('/me').networkError();
  await queryClient.prefetchQuery({ ...getViewerOptions(), staleTime: 0 });
}

beforeAll(() => jest.useFakeTimers());

beforeEach(() => {
  setSessionToken('secret-token');
  stopPersisting = persistCacheChanges();
});

test('data is restored after 29 days', async () => {
  queryClient.setQueryData(['feed'], 'posts');

  await restartApp(29 * DAY_MS);

  expect(queryClient.getQueryData(['feed'])).toBe('posts');
});

test('data is stale after an immediate restart', async () => {
  queryClient.setQueryData(['feed'], 'posts');

  await restartApp();

  expect(queryClient.getQueryState(['feed']).isInvalidated).toBe(true);
});

test('data is discarded after 30 days', async () => {
  queryClient.setQueryData(['feed'], 'posts');

  await restartApp(30 * DAY_MS);

  expect(queryClient.getQueryData(['feed'])).toBeUndefined();
});

test('a query with persist set to false is not stored', async () => {
  await queryClient.prefetchQuery({
    queryKey: ['address'],
    queryFn: () => 'Rua 1',
    meta: { persist: false },
  });

  await restartApp();

  expect(queryClient.getQueryData(['address'])).toBeUndefined();
});

test('nothing is stored after the session has ended', async () => {
  setSessionToken(undefined);
  queryClient.setQueryData(['feed'], 'posts');

  await restartApp();

  expect(queryClient.getQueryData(['feed'])).toBeUndefined();
});

test('the oldest query is dropped when the cache exceeds its size limit', async () => {
  queryClient.setQueryData(['older'], 'x'.repeat(800_000), { updatedAt: Date.now() - 1 });
  queryClient.setQueryData(['newer'], 'x'.repeat(800_000));

  await restartApp();

  expect(queryClient.getQueriesData({}).map(([queryKey]) => queryKey)).toEqual([['newer']]);
});

test('data is restored after its refetch failed', async () => {
  await failViewerRefetch();

  await restartApp();

  expect(queryClient.getQueryData(getViewerOptions().queryKey)).toEqual(buildViewer());
});

test('the token of a failed request is not stored', async () => {
  await failViewerRefetch();

  await restartApp();

  expect(await AsyncStorage.getItem('porchlight.queryCache')).not.toContain('secret-token');
});

test('a list is restored with its first three pages', async () => {
  queryClient.setQueryData(['feed'], { pages: [1, 2, 3, 4], pageParams: ['a', 'b', 'c', 'd'] });

  await restartApp();

  expect(queryClient.getQueryData(['feed'])).toEqual({ pages: [1, 2, 3], pageParams: ['a', 'b', 'c'] });
});
