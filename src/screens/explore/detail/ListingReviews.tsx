import type { ListingDetail } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { ReviewCard } from '@/components/ReviewCard';
import { SectionTitle } from '@/components/SectionTitle';
import { useStackNavigation } from '@/navigation/stack';

export function ListingReviews({ listing }: { listing: ListingDetail }) {
  const navigation = useStackNavigation();
  if (listing.reviews.length === 0) {
    return (
      <>
        <SectionTitle title="Reviews" />
        <AppText color="textMuted">No reviews yet. Guests can leave one after their stay.</AppText>
      </>
    );
  }

  return (
    <>
      <SectionTitle
        title="Reviews"
        action={{
          label: 'All reviews',
          onPress: () => navigation.navigate('Reviews', { listingId: listing.id }),
        }}
      />
      {listing.reviews.map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
    </>
  );
}
