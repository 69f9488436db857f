import type { RoutePaths } from '@/navigation/stack';

export type ListingsParams = {
  MyListings: undefined;
  ListingEditor: { listingId?: string } | undefined;
  HostingPreferences: undefined;
};

export const listingsPaths: RoutePaths<ListingsParams> = {
  MyListings: 'my-listings',
  ListingEditor: 'listing-editor',
  HostingPreferences: 'hosting-preferences',
};

export const listingsScreens = <></>;
