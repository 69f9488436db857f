import { queryOptions, useQuery } from '@tanstack/react-query';

import { getStayRequest, type StayRequest } from '@/api/generated';
import { getStayRequestQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { type Adapters, useAdapters } from '@/platform';
import { saveExactLocation } from '@/stores/exact-locations';

export type CachedStayRequest = Omit<StayRequest, 'exactLocation'>;

/** Moves the exact location to secure storage, and returns what the unencrypted query cache may hold. */
export async function extractExactLocation(
  adapters: Adapters,
  request: StayRequest,
): Promise<CachedStayRequest> {
  await saveExactLocation(adapters, request);
  const cachedRequest = { ...request };
  delete cachedRequest.exactLocation;
  return cachedRequest;
}

export function buildStayRequestOptions(adapters: Adapters, requestId: string) {
  const path = { requestId };
  return queryOptions({
    queryKey: getStayRequestQueryKey({ path }),
    async queryFn({ signal }) {
      const { data } = await getStayRequest({ path, signal });
      return extractExactLocation(adapters, data);
    },
  });
}

/** Use this instead of the generated `getStayRequestOptions`, which would cache the exact location. */
export function useStayRequest(requestId: string) {
  return useQuery(buildStayRequestOptions(useAdapters(), requestId));
}
