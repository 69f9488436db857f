import type { ListingDetail } from '@/api/generated';
import { RangeCalendar } from '@/components/calendar/RangeCalendar';
import { PrivacyNote } from '@/components/form';
import { LinkedText } from '@/components/LinkedText';
import { AreaMap } from '@/components/map/AreaMap';
import { SectionTitle } from '@/components/SectionTitle';
import type { DateSelection } from '@/lib/range-selection';

import { ListingReviews } from './ListingReviews';
import { OpenRequestCard } from './OpenRequestCard';
import { getSelectionRules } from './use-stay-selection';

type ListingSectionsProps = {
  listing: ListingDetail;
  selection: DateSelection;
  onSelectionChange: (selection: DateSelection) => void;
};

/** The parts of the listing's screen that a list row's data cannot fill. */
export function ListingSections({ listing, selection, onSelectionChange }: ListingSectionsProps) {
  return (
    <>
      {listing.openRequest && <OpenRequestCard request={listing.openRequest} />}
      <LinkedText>{listing.description}</LinkedText>
      {listing.rules ? (
        <>
          <SectionTitle title="House rules" />
          <LinkedText>{listing.rules}</LinkedText>
        </>
      ) : null}
      {listing.availableNights.length > 0 && (
        <>
          <SectionTitle title="Availability" />
          <RangeCalendar
            {...getSelectionRules(listing)}
            value={selection}
            onChange={listing.unavailableReason ? undefined : onSelectionChange}
          />
        </>
      )}
      <ListingReviews listing={listing} />
      <SectionTitle title="The area" />
      <AreaMap point={{ lat: listing.approxLat, lng: listing.approxLng }} />
      <PrivacyNote message="The home is somewhere in this circle. Guests get the exact address once their request is accepted." />
    </>
  );
}
