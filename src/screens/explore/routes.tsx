import type { RoutePaths } from '@/navigation/stack';

export type ExploreParams = {
  ListingDetail: { listingId: string };
};

export const explorePaths: RoutePaths<ExploreParams> = {
  ListingDetail: 'listings/:listingId',
};

export const exploreScreens = <></>;
