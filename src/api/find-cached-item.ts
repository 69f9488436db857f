import type { InfiniteData } from '@tanstack/react-query';

import type * as operations from './generated/sdk.gen';
import { queryClient } from './query-client';
import type { Page } from './use-paged-query';

/**
 * Finds a row in any cached page of a list operation. As `placeholderData`, it lets a detail screen
 * open before its own request returns.
 */
export function findCachedItem<Item>(
  operationId: keyof typeof operations,
  isMatch: (item: Item) => boolean,
): Item | undefined {
  return queryClient
    .getQueriesData<Page<Item> | InfiniteData<Page<Item>>>({ queryKey: [{ _id: operationId }] })
    .flatMap(([, data]) => (data && 'pages' in data ? data.pages : (data ?? [])))
    .flatMap((page) => page.items)
    .find(isMatch);
}
