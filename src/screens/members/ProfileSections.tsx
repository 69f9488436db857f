import type { ViewProps } from 'react-native';

import type { MemberProfile } from '@/api/generated';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { ListingRow } from '@/components/ListingRow';
import { MenuGroup } from '@/components/MenuGroup';
import { MenuRow } from '@/components/MenuRow';
import { ReviewCard } from '@/components/ReviewCard';
import { SectionTitle } from '@/components/SectionTitle';
import { formatCount, getFirstName } from '@/lib/format';
import { useStackNavigation } from '@/navigation/stack';

type SectionProps = { profile: MemberProfile; isOwn: boolean };

export function ProfileListings({
  profile: { member, listings },
  isOwn,
  onLayout,
}: SectionProps & Pick<ViewProps, 'onLayout'>) {
  const { navigate } = useStackNavigation();
  if (listings.length === 0) return null;

  const ownTitle = listings.length === 1 ? 'Your place' : 'Your places';
  return (
    <Column gap="md" onLayout={onLayout}>
      <SectionTitle
        title={isOwn ? ownTitle : `Stay with ${getFirstName(member.name)}`}
        action={isOwn ? { label: 'Manage', onPress: () => navigate('MyListings') } : undefined}
      />
      {listings.map((listing) => (
        <ListingRow key={listing.id} listing={listing} />
      ))}
    </Column>
  );
}

export function ProfileReviews({ profile: { member, rating, reviews }, isOwn }: SectionProps) {
  const { navigate } = useStackNavigation();
  return (
    <>
      <SectionTitle title="Reviews" />
      {reviews.length === 0 && (
        <MenuGroup>
          <MenuRow
            icon="star-outline"
            label="No reviews yet"
            description={`They appear here once ${isOwn ? 'you have' : `${getFirstName(member.name)} has`} hosted or stayed with a fellow.`}
            trailing={null}
          />
        </MenuGroup>
      )}
      {reviews.map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
      {rating && rating.count > reviews.length && (
        <Button
          compact
          variant="outline"
          label={`Show all ${formatCount(rating.count, 'review')}`}
          onPress={() => navigate('Reviews', { memberId: member.id })}
        />
      )}
    </>
  );
}
