import { usePagedQuery } from '@/api';
import type { StayRole } from '@/api/generated';
import { listStayRequestsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useStayRequests(role: StayRole) {
  return usePagedQuery(listStayRequestsInfiniteOptions({ query: { role } }));
}
