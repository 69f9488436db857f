import type { HostOffer } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { LinkedText } from '@/components/LinkedText';
import { ListingRow } from '@/components/ListingRow';
import { MemberRow } from '@/components/MemberRow';
import { Notice } from '@/components/Notice';
import { useOpenProfile } from '@/hooks/use-open-profile';
import { formatTimeAgo, getFirstName } from '@/lib/format';
import { useStackNavigation } from '@/navigation/stack';

import { applyTripDates, getStayDates, type TravelPlan } from './travel-plan';

type OfferCardProps = { plan: TravelPlan; offer: HostOffer };

export function OfferCard({ plan, offer }: OfferCardProps) {
  const navigation = useStackNavigation();
  const openProfile = useOpenProfile();
  const { host } = offer.listing;
  return (
    <Card variant="highlight">
      <Column gap="md">
        <MemberRow
          member={host}
          subtitle={`Offered ${formatTimeAgo(offer.createdAt)}`}
          onPress={() => openProfile(host)}
          trailing={
            <IconButton
              icon="chatbubble-outline"
              label={`Message ${getFirstName(host.name)}`}
              onPress={() => navigation.navigate('Chat', { memberId: host.id })}
            />
          }
        />
        {offer.note ? <LinkedText>{offer.note}</LinkedText> : null}
        <ListingRow listing={offer.available ? applyTripDates(offer.listing, plan) : offer.listing} />
        <OfferAction plan={plan} offer={offer} />
      </Column>
    </Card>
  );
}

function OfferAction({ plan, offer: { listing, available, requestId } }: OfferCardProps) {
  const navigation = useStackNavigation();
  if (requestId) {
    return (
      <Button
        compact
        variant="outline"
        label="View your request"
        onPress={() => navigation.navigate('RequestStatus', { requestId })}
      />
    );
  }
  if (!available) return <Notice tone="warning" message="This place is no longer open on your dates." />;

  return (
    <Button
      compact
      label="Request this stay"
      onPress={() => navigation.navigate('RequestForm', { listingId: listing.id, ...getStayDates(plan) })}
    />
  );
}
