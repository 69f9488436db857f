import { create } from 'zustand';

import type { ListingSummary } from '@/api/generated';
import { useStackNavigation } from '@/navigation/stack';
import { registerSessionCleanup } from '@/stores/session';

const useLastOpened = create<{ listing?: ListingSummary }>(() => ({}));

registerSessionCleanup(() => useLastOpened.setState({ listing: undefined }));

/** Returns a function that opens a listing's screen, which shows `listing` until the detail loads. */
export function useOpenListing() {
  const navigation = useStackNavigation();
  return (listing: ListingSummary) => {
    useLastOpened.setState({ listing });
    navigation.navigate('ListingDetail', { listingId: listing.id });
  };
}

/** Returns the summary that the listing was opened from. A deep link has none. */
export function useOpenedListing(listingId: string) {
  return useLastOpened(({ listing }) => (listing?.id === listingId ? listing : undefined));
}
