import { usePagedQuery } from '@/api';
import { listApplicantsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';

/** The queue holds email addresses, so it stays off the disk. */
export function useApplicants() {
  return usePagedQuery({ ...listApplicantsInfiniteOptions(), staleTime: 0, meta: { persist: false } });
}

/** Undefined until the queue has loaded. */
export function useApplicantCount() {
  return useApplicants().data?.pages[0]?.totalCount;
}
