import { type RoutePaths, Stack } from '@/navigation/stack';

import { OfferFormScreen } from './OfferFormScreen';

export type TravelParams = {
  OfferForm: { postId: string };
};

export const travelPaths: RoutePaths<TravelParams> = {
  OfferForm: 'posts/:postId/offer',
};

export const travelScreens = <Stack.Screen name="OfferForm" component={OfferFormScreen} />;
