import type { ListingSummary } from '@/api/generated';
import { useStackNavigation } from '@/navigation/stack';
import { createLastOpenedStore } from '@/stores/last-opened';

/** The fields that a listing's screen shows before its detail loads. A host's own row has no country. */
export type ListingPreview = Omit<ListingSummary, 'approxLat' | 'approxLng' | 'country'> & {
  country?: string;
};

const lastOpened = createLastOpenedStore<ListingPreview>();

export const useOpenedListing = lastOpened.useItem;

/** Returns a function that opens a listing's screen, which shows `listing` until the detail loads. */
export function useOpenListing() {
  const navigation = useStackNavigation();
  return (listing: ListingPreview) => {
    lastOpened.setItem(listing);
    navigation.navigate('ListingDetail', { listingId: listing.id });
  };
}
