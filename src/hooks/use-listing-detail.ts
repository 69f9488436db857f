import { useQuery } from '@tanstack/react-query';

import { getListing, type ListingDetail } from '@/api/generated';
import { getListingQueryKey } from '@/api/generated/@tanstack/react-query.gen';

/** Omits `exactLocation`, because the query cache is written to unencrypted storage. */
export function useListingDetail(listingId: string) {
  const path = { listingId };
  return useQuery({
    queryKey: getListingQueryKey({ path }),
    queryFn: async ({ signal }): Promise<ListingDetail> => {
      const { data } = await getListing({ path, signal, throwOnError: true });
      return { ...data, exactLocation: undefined };
    },
  });
}
