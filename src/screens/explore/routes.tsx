import { Stack, type RoutePaths } from '@/navigation/stack';

import { ListingDetailScreen } from './ListingDetailScreen';

export type ExploreParams = {
  ListingDetail: { listingId: string };
};

export const explorePaths: RoutePaths<ExploreParams> = {
  ListingDetail: 'listings/:listingId',
};

export const exploreScreens = <Stack.Screen name="ListingDetail" component={ListingDetailScreen} />;
