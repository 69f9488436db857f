import { useEffect } from 'react';

import { buildTagFilter, invalidateTags } from '@/api';

import { subscribeToFrame } from './frame-events';
import { refreshQueries } from './refresh-queries';

/** Keeps stay requests current, with their chat cards and the availability that depends on them. */
export function useRequestUpdates(): void {
  useEffect(() => subscribeToFrame('ready', () => refreshQueries(buildTagFilter('stay'))), []);
  useEffect(
    () =>
      subscribeToFrame('request:update', () =>
        Promise.all([refreshQueries(buildTagFilter('stay', 'chat')), invalidateTags('listing', 'explore')]),
      ),
    [],
  );
}
