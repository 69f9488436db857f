import type { RoutePaths } from '@/navigation/stack';

export type TravelParams = {
  OfferForm: { postId: string };
};

export const travelPaths: RoutePaths<TravelParams> = {
  OfferForm: 'posts/:postId/offer',
};

export const travelScreens = <></>;
