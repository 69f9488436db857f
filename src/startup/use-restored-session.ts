import { useEffect, useState } from 'react';

import { persistCacheChanges, restoreCache } from '@/api/cache-persistence';
import { configureClient } from '@/api/client';
import { observeDeviceState } from '@/api/connectivity';
import { useAdapters } from '@/platform';
import { getSessionToken } from '@/stores/session';
import { observeSession } from '@/stores/session/observe-session';
import { restoreSession } from '@/stores/session/session';

/** Loads the stored cache and session token. It needs no network. */
export function useRestoredSession(apiUrl: string) {
  const adapters = useAdapters();
  const [status, setStatus] = useState<'restoring' | 'restored' | 'failed'>('restoring');

  useEffect(() => {
    configureClient(apiUrl, getSessionToken);
    observeDeviceState();
    return observeSession(adapters);
  }, [adapters, apiUrl]);

  useEffect(() => {
    if (status !== 'restoring') return;
    restoreCache()
      .catch(adapters.crashReports.recordError)
      .then(() => restoreSession(adapters))
      .then(
        () => setStatus('restored'),
        () => setStatus('failed'),
      );
  }, [adapters, status]);

  useEffect(() => (status === 'restored' ? persistCacheChanges() : undefined), [status]);

  return { status, retry: () => setStatus('restoring') };
}
