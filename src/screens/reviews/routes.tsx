import { type RoutePaths, Stack } from '@/navigation/stack';

import { ReviewFormScreen } from './ReviewFormScreen';
import { ReviewsScreen } from './ReviewsScreen';

export type ReviewsParams = {
  ReviewForm: { requestId: string };
  Reviews: { listingId?: string; memberId?: string } | undefined;
};

export const reviewsPaths: RoutePaths<ReviewsParams> = {
  ReviewForm: 'requests/:requestId/review',
  Reviews: 'reviews',
};

export const reviewsScreens = (
  <>
    <Stack.Screen name="ReviewForm" component={ReviewFormScreen} />
    <Stack.Screen name="Reviews" component={ReviewsScreen} />
  </>
);
