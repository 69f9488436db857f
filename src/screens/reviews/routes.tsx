import type { RoutePaths } from '@/navigation/stack';

export type ReviewsParams = {
  ReviewForm: { requestId: string };
  Reviews: { listingId?: string; memberId?: string };
};

export const reviewsPaths: RoutePaths<ReviewsParams> = {
  ReviewForm: 'requests/:requestId/review',
  Reviews: 'reviews',
};

export const reviewsScreens = <></>;
