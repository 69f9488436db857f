import type { UnavailableReason } from '@/api/generated';
import { Button } from '@/components/Button';
import { Footer, type FooterSummary } from '@/components/Footer';
import type { ListingPreview } from '@/hooks/use-open-listing';
import { formatDateRange, formatNights } from '@/lib/format';
import { type DateSelection, toStayDates } from '@/lib/range-selection';
import { useStackNavigation } from '@/navigation/stack';
import { useExploreFilters } from '@/stores/explore';
import { useViewer } from '@/stores/session';

const summariesByReason: Record<UnavailableReason, FooterSummary> = {
  own_listing: { title: 'Your listing', subtitle: 'As fellows see it' },
  paused: { title: 'Paused', subtitle: 'No new requests for now' },
  not_accepting_guests: { title: 'Not hosting now', subtitle: 'The host is taking a break' },
  no_available_nights: { title: 'No open dates', subtitle: 'Ask about future ones' },
};

type ListingFooterProps = {
  listing: ListingPreview;
  unavailableReason?: UnavailableReason;
  selection: DateSelection;
};

export function ListingFooter({ listing, unavailableReason, selection }: ListingFooterProps) {
  const navigation = useStackNavigation();
  const guests = useExploreFilters((filters) => Math.min(filters.guests, listing.capacity));
  const isHost = useViewer().id === listing.host.id;
  const { id: listingId, nextAvailable } = listing;

  if (isHost) {
    return (
      <Footer summary={summariesByReason.own_listing}>
        <Button
          icon="create-outline"
          label="Edit listing"
          onPress={() => navigation.navigate('ListingEditor', { listingId })}
        />
      </Footer>
    );
  }

  if (unavailableReason || !nextAvailable) {
    return (
      <Footer summary={summariesByReason[unavailableReason ?? 'no_available_nights']}>
        <Button
          variant="outline"
          label="Message"
          onPress={() => navigation.navigate('Chat', { memberId: listing.host.id })}
        />
      </Footer>
    );
  }

  const dates = toStayDates(selection);
  const summary = dates
    ? {
        title: formatDateRange(dates.checkIn, dates.checkOut),
        subtitle: formatNights(dates.checkIn, dates.checkOut),
      }
    : { title: formatDateRange(nextAvailable.start, nextAvailable.end), subtitle: 'Next available' };
  return (
    <Footer summary={summary}>
      <Button
        label="Request stay"
        onPress={() => navigation.navigate('RequestForm', { listingId, ...dates, guests })}
      />
    </Footer>
  );
}
