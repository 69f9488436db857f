import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { queryClient } from './query-client';

const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
/** Android cannot read back an AsyncStorage value over 2 MB. */
const MAX_CHARACTER_COUNT = 900_000;

type StoredQuery = PersistedClient['clientState']['queries'][number];

/** An AxiosError serializes its request headers, which hold the session token. */
function removeFailure(query: StoredQuery): StoredQuery {
  return { ...query, state: { ...query.state, status: 'success', error: null, fetchFailureReason: null } };
}

/** Keeps the most recently fetched queries that fit in one stored value. */
export function serializeCache(cache: PersistedClient): string {
  let remainingCharacterCount = MAX_CHARACTER_COUNT;
  const queries = cache.clientState.queries
    .filter((query) => cache.timestamp - query.state.dataUpdatedAt <= MAX_AGE_MS)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map(removeFailure)
    .filter((query) => {
      const characterCount = JSON.stringify(query).length;
      if (characterCount > remainingCharacterCount) return false;
      remainingCharacterCount -= characterCount;
      return true;
    });
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'porchlight.queryCache',
  serialize: serializeCache,
});

// A new app version starts with an empty cache, because response shapes may have changed.
const options = { queryClient, persister, buster: Constants.expoConfig?.version };

/** Rejects after deleting a stored cache that cannot be read. */
export function restoreCache(): Promise<void> {
  return persistQueryClientRestore({ ...options, maxAge: MAX_AGE_MS });
}

/** Stores the cache after each change. Returns the unsubscribe function. */
export function persistCacheChanges(): () => void {
  return persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.persist !== false,
    },
  });
}

export async function deleteStoredCache(): Promise<void> {
  await persister.removeClient();
}
