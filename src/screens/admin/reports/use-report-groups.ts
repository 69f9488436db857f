import { useEffect } from 'react';

import { usePagedQuery } from '@/api';
import {
  listReportGroupsInfiniteOptions,
  listReportGroupsInfiniteQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { refreshQueries, subscribeToFrame } from '@/realtime';

export function useReportGroups() {
  return usePagedQuery({ ...listReportGroupsInfiniteOptions(), staleTime: 0, meta: { persist: false } });
}

function refreshQueue() {
  return refreshQueries({ queryKey: listReportGroupsInfiniteQueryKey() });
}

/** Counts the reported targets, and refetches the queue at each new report and each admin's decision. */
export function useLiveReportCount() {
  useEffect(() => subscribeToFrame('badges:changed', refreshQueue), []);
  return useReportGroups().data?.pages[0]?.totalCount;
}
