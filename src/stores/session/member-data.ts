import { matchQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { deleteStoredCache } from '@/api/cache-persistence';
import { getViewerQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/query-client';
import type { Adapters } from '@/platform';

type SessionCleanup = (adapters: Adapters) => unknown;

function clearQueryCache(): Promise<void> {
  queryClient.removeQueries({ predicate: (query) => !matchQuery({ queryKey: getViewerQueryKey() }, query) });
  queryClient.getMutationCache().clear();
  return deleteStoredCache();
}

function clearImageCache(): Promise<unknown> {
  return Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

const cleanups: SessionCleanup[] = [
  clearQueryCache,
  clearImageCache,
  ({ temporaryFiles }) => temporaryFiles.deleteFiles(),
];

/**
 * A module that keeps member data on the device calls this once, at its top level. `cleanup` runs
 * when the session ends for any reason and when the member loses access. It must work offline.
 */
export function registerSessionCleanup(cleanup: SessionCleanup): void {
  cleanups.push(cleanup);
}

/** Removes everything but the viewer's own record. A failed cleanup does not stop the others. */
export async function clearMemberData(adapters: Adapters): Promise<void> {
  await Promise.all(
    cleanups.map(async (cleanup) => {
      try {
        await cleanup(adapters);
      } catch (error) {
        adapters.crashReports.recordError(error);
      }
    }),
  );
}
