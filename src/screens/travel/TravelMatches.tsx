import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { TravelMatches as Matches } from '@/api/generated';
import { getTravelMatchesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ChipRow } from '@/components/ChipRow';
import { ListingRow } from '@/components/ListingRow';
import { Notice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import { SectionTitle } from '@/components/SectionTitle';
import { SkeletonRows } from '@/components/Skeleton';
import { useOpenProfile } from '@/hooks/use-open-profile';
import { formatCount, formatDateRange } from '@/lib/format';
import { useStackNavigation } from '@/navigation/stack';

import { MemberTile } from './MemberTile';
import { OfferCard } from './OfferCard';
import { applyTripDates, getStayDates, type TravelPlan } from './travel-plan';
import { useSearchStays } from './use-search-stays';

const MAX_LISTING_COUNT = 3;

type SectionProps = { plan: TravelPlan; matches: Matches };

export function TravelMatches({ plan }: { plan: TravelPlan }) {
  // Refetches on each return to the screen, so that an offer reflects the request just sent for it.
  const query = useQuery({
    ...getTravelMatchesOptions({ path: { postId: plan.id } }),
    subscribed: useIsFocused(),
    staleTime: 0,
  });
  return (
    <QueryContent inline query={query} skeleton={<SkeletonRows count={2} />}>
      {(matches) => (
        <>
          <StayMatches plan={plan} matches={matches} />
          <MemberMatches plan={plan} matches={matches} />
        </>
      )}
    </QueryContent>
  );
}

function StayMatches({ plan, matches: { offers, listings } }: SectionProps) {
  const searchStays = useSearchStays();
  if (offers.length === 0 && listings.length === 0) {
    return (
      <Notice
        icon="bed-outline"
        message={`No places near ${plan.place.city} are open on your dates yet. We’ll tell you if a host offers one.`}
      />
    );
  }
  return (
    <>
      {offers.length > 0 && <SectionTitle title={`${formatCount(offers.length, 'offer')} for you`} />}
      {offers.map((offer) => (
        <OfferCard key={offer.id} plan={plan} offer={offer} />
      ))}
      {listings.length > 0 && (
        <SectionTitle
          title="Open on your dates"
          action={{ label: 'See all', onPress: () => searchStays(plan.place, getStayDates(plan)) }}
        />
      )}
      {listings.slice(0, MAX_LISTING_COUNT).map((listing) => (
        <ListingRow key={listing.id} listing={applyTripDates(listing, plan)} />
      ))}
    </>
  );
}

function MemberMatches({
  plan,
  matches: { overlappingPlans, nearbyMembers, nearbyMemberCount },
}: SectionProps) {
  const navigation = useStackNavigation();
  const openProfile = useOpenProfile();
  return (
    <>
      {overlappingPlans.length > 0 && (
        <>
          <SectionTitle title={`Also visiting ${plan.place.city}`} />
          <ChipRow bleed>
            {overlappingPlans.map(({ postId, author, travelFrom, travelTo }) => (
              <MemberTile
                key={postId}
                member={author}
                caption={formatDateRange(travelFrom, travelTo)}
                onPress={() => navigation.navigate('PostDetail', { postId })}
              />
            ))}
          </ChipRow>
        </>
      )}
      {nearbyMembers.length > 0 && (
        <>
          <SectionTitle title={`${formatCount(nearbyMemberCount, 'fellow lives', 'fellows live')} nearby`} />
          <ChipRow bleed>
            {nearbyMembers.map((member) => (
              <MemberTile
                key={member.id}
                member={member}
                caption={member.organization ?? member.city}
                onPress={() => openProfile(member)}
              />
            ))}
          </ChipRow>
        </>
      )}
    </>
  );
}
