import { usePagedQuery } from '@/api';
import {
  listListingReviewsInfiniteOptions,
  listMemberReviewsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/navigation/stack';

import { ReviewList } from './ReviewList';

function ListingReviewList({ listingId }: { listingId: string }) {
  return <ReviewList query={usePagedQuery(listListingReviewsInfiniteOptions({ path: { listingId } }))} />;
}

function MemberReviewList({ memberId }: { memberId: string }) {
  return <ReviewList query={usePagedQuery(listMemberReviewsInfiniteOptions({ path: { memberId } }))} />;
}

export function ReviewsScreen({ route, navigation }: ScreenProps<'Reviews'>) {
  const { listingId, memberId } = route.params ?? {};

  function renderList() {
    if (listingId) return <ListingReviewList listingId={listingId} />;
    if (memberId) return <MemberReviewList memberId={memberId} />;
    return (
      <EmptyState
        icon="link-outline"
        title="This link is incomplete"
        message="Open the reviews from a listing or a profile."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    );
  }

  return <Screen header={<Header back title="Reviews" />}>{renderList()}</Screen>;
}
