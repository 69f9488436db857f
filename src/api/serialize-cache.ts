import { hashKey, type InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { getViewerQueryKey } from './generated/@tanstack/react-query.gen';

export const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
/** Android cannot read back an AsyncStorage value over 2 MB. */
const MAX_BYTE_COUNT = 1_500_000;
/** A restored list refetches each of its pages in turn. */
const MAX_PAGE_COUNT = 3;

type StoredQuery = PersistedClient['clientState']['queries'][number];

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Drops later pages, and errors: an AxiosError serializes its request headers, which hold the token. */
function trimQuery(query: StoredQuery): StoredQuery {
  let { data } = query.state;
  if (isPaged(data)) {
    data = {
      pages: data.pages.slice(0, MAX_PAGE_COUNT),
      pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
    };
  }
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Keeps the viewer, without which no screen opens, then the newest queries that fit in one stored value. */
export function serializeCache(cache: PersistedClient): string {
  const viewerHash = hashKey(getViewerQueryKey());
  const getPriority = (query: StoredQuery) =>
    query.queryHash === viewerHash ? Infinity : query.state.dataUpdatedAt;
  const encoder = new TextEncoder();
  let remainingByteCount = MAX_BYTE_COUNT;

  const queries = cache.clientState.queries
    .filter((query) => cache.timestamp - query.state.dataUpdatedAt <= MAX_AGE_MS)
    .sort((first, second) => getPriority(second) - getPriority(first))
    .map(trimQuery)
    .filter((query) => {
      const byteCount = encoder.encode(JSON.stringify(query)).length;
      if (byteCount > remainingByteCount) return false;
      remainingByteCount -= byteCount;
      return true;
    });
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}
