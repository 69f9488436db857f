import { useMutation } from '@tanstack/react-query';

import { createListing, type ListingInput, type OwnListing, updateListing } from '@/api/generated';
import { showToast } from '@/components/overlay';
import { useClientId } from '@/hooks/use-client-id';

import { invalidateListings } from '../invalidate-listings';

function describeResult({ status, place }: OwnListing, input: ListingInput) {
  if (place && place.id !== input.placeId) return `Saved in ${place.city}, the town nearest to your pin`;
  if (input.publish) return 'Your listing is published';
  return status === 'draft' ? 'Draft saved' : 'Changes saved';
}

/** Creates the listing when `listingId` is undefined. */
export function useSaveListing(listingId: string | undefined) {
  const { clientId } = useClientId();
  return useMutation({
    mutationFn: async (body: ListingInput) => {
      const { data } = await (listingId
        ? updateListing({ path: { listingId }, body })
        : createListing({ body: { ...body, clientId } }));
      return data;
    },
    onSuccess(saved, input) {
      showToast(describeResult(saved, input));
      void invalidateListings();
    },
  });
}
