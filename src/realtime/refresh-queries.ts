import type { QueryFilters } from '@tanstack/react-query';

import { queryClient } from '@/api';

/**
 * Invalidates queries after an event. Invalidation alone would let a query's first request finish,
 * and its response can predate the event.
 */
export async function refreshQueries(filters: QueryFilters): Promise<void> {
  await queryClient.cancelQueries({ ...filters, type: 'active' });
  await queryClient.invalidateQueries(filters);
}
