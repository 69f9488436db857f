import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { getSessionToken } from '@/stores/session/token';

import { queryClient } from './query-client';
import { MAX_AGE_MS, serializeCache } from './serialize-cache';

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'porchlight.queryCache',
  serialize: serializeCache,
});

// A new app version starts with an empty cache, because response shapes may have changed.
const options = { queryClient, persister, buster: Constants.expoConfig?.version };

/** Restored data is stale however recent it is. Rejects after deleting a stored cache that cannot be read. */
export async function restoreCache(): Promise<void> {
  await persistQueryClientRestore({ ...options, maxAge: MAX_AGE_MS });
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Clearing the cache reports each removal, so without the session check it would store the remainder. */
function shouldStoreQuery(query: Query): boolean {
  return getSessionToken() !== undefined && query.state.data !== undefined && query.meta?.persist !== false;
}

/** Stores the cache after each change. Returns the unsubscribe function. */
export function persistCacheChanges(): () => void {
  return persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery: shouldStoreQuery },
  });
}

export async function deleteStoredCache(): Promise<void> {
  await persister.removeClient();
}
