import { useMutation } from '@tanstack/react-query';

import { invalidateTags, queryClient } from '@/api';
import type { StayRequest } from '@/api/generated';
import { getStayRequestQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { extractExactLocation } from '@/hooks/use-stay-request';
import { useAdapters } from '@/platform';

/** Calls an operation that returns a request. A refusal usually means stale data, so it refetches too. */
export function useRequestMutation<Input = void>(
  callOperation: (input: Input) => Promise<{ data: StayRequest }>,
) {
  const adapters = useAdapters();
  return useMutation({
    async mutationFn(input: Input) {
      const { data } = await callOperation(input);
      return extractExactLocation(adapters, data);
    },
    onSuccess(request) {
      queryClient.setQueryData(getStayRequestQueryKey({ path: { requestId: request.id } }), request);
    },
    onSettled() {
      void invalidateTags('stay', 'explore', 'listing', 'chat', 'notification');
    },
  });
}
