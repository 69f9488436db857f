import { onlineManager, QueryCache, QueryClient, type QueryFilters } from '@tanstack/react-query';

import { hasErrorCode, toApiError } from './api-error';
import type { Options } from './generated';
import type { QueryKey } from './generated/@tanstack/react-query.gen';

const STALE_TIME_MS = 15_000;
const MAX_RETRY_COUNT = 2;

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist: false` keeps a query's data in memory only. */
    queryMeta: { persist?: boolean };
  }
}

function shouldRetryQuery(failureCount: number, error: unknown): boolean {
  const { status } = toApiError(error);
  const isClientError = status !== undefined && status < 500;
  return !isClientError && onlineManager.isOnline() && failureCount < MAX_RETRY_COUNT;
}

/** Nothing pauses offline: a request fails at once, and a query keeps the data that it has. */
export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      // The record was removed or hidden from the viewer, so its cached copy must go too.
      if (hasErrorCode(error, 'not_found')) query.setState({ data: undefined });
    },
  }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: shouldRetryQuery,
      staleTime: STALE_TIME_MS,
      // 30 days overflow a timer's 32-bit delay. The persister drops old entries instead.
      gcTime: Infinity,
    },
    mutations: { networkMode: 'always' },
  },
});

/** For data that must never come from a cache: it stays off the disk and leaves memory with its screen. */
export const uncachedQueryOptions = { staleTime: 0, gcTime: 0, meta: { persist: false } };

/** Selects the queries of the operations that have one of `tags` in openapi.yaml. */
export function buildTagFilter(...tags: string[]): QueryFilters {
  return {
    predicate({ queryKey }) {
      const [operation] = queryKey as QueryKey<Options>;
      return tags.some((tag) => operation.tags?.includes(tag));
    },
  };
}

/** Marks the tagged queries stale, and resolves when those on screen have refetched. */
export function invalidateTags(...tags: string[]): Promise<void> {
  return queryClient.invalidateQueries(buildTagFilter(...tags));
}
