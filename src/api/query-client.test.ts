import { apiMock, buildErrorBody } from '@/testing';

import { findCachedItem, invalidateTags, queryClient } from '.';
import {
  getListingOptions,
  getViewerQueryKey,
  listListingsInfiniteQueryKey,
} from './generated/@tanstack/react-query.gen';

const listingOptions = getListingOptions({ path: { listingId: 'garden-room' } });
const listing = { id: 'garden-room' };

async function refetchListing() {
  await queryClient.refetchQueries(listingOptions);
  return queryClient.getQueryData(listingOptions.queryKey);
}

beforeEach(async () => {
  apiMock.onGet().replyOnce(200, listing);
  await queryClient.prefetchQuery(listingOptions);
});

test('a record that answers 404 leaves the cache', async () => {
  apiMock.onGet().reply(404, buildErrorBody('not_found'));

  expect(await refetchListing()).toBeUndefined();
});

test('a record stays in the cache after a network error', async () => {
  apiMock.onGet().networkError();

  expect(await refetchListing()).toEqual(listing);
});

test('invalidateTags affects only the tagged queries', async () => {
  queryClient.setQueryData(getViewerQueryKey(), {});

  await invalidateTags('explore');

  expect(queryClient.getQueryState(listingOptions.queryKey)?.isInvalidated).toBe(true);
  expect(queryClient.getQueryState(getViewerQueryKey())?.isInvalidated).toBe(false);
});

test('findCachedItem finds a row on a later page', () => {
  queryClient.setQueryData(listListingsInfiniteQueryKey(), { pages: [{ items: [] }, { items: [listing] }] });

  expect(findCachedItem<typeof listing>('listListings', (item) => item.id === listing.id)).toEqual(listing);
});
