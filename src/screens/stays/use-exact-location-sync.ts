import { focusManager, useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';

import { buildStayRequestOptions } from '@/hooks/use-stay-request';
import { useAdapters } from '@/platform';
import { removeExactLocations, restoreExactLocations, useExactLocations } from '@/stores/exact-locations';

import { useStayRequests } from './use-stay-requests';

/**
 * Keeps the device's addresses equal to those of the viewer's accepted stays, whichever screen is open.
 * A stay is readable offline even if the guest has never opened it.
 */
export function useExactLocationSync() {
  const adapters = useAdapters();
  const { items: requests } = useStayRequests('guest');
  const { entries } = useExactLocations();

  // An observed query refetches on every event, reconnection and return to the foreground.
  const observedIds = new Set([
    ...requests.filter(({ status }) => status === 'accepted').map(({ id }) => id),
    ...entries.map(({ requestId }) => requestId),
  ]);
  useQueries({ queries: [...observedIds].map((requestId) => buildStayRequestOptions(adapters, requestId)) });

  // Restoring drops the stays that have ended, without a network.
  useEffect(() => {
    void restoreExactLocations(adapters);
    return focusManager.subscribe(() => void restoreExactLocations(adapters));
  }, [adapters]);

  // A closed status is final, so even a stale list is right about it.
  useEffect(() => {
    const closedRequests = requests.filter(({ status }) => status !== 'pending' && status !== 'accepted');
    void removeExactLocations(
      adapters,
      closedRequests.map(({ id }) => id),
    );
  }, [adapters, requests]);
}
