import { useState } from 'react';

import type { ListingDetail } from '@/api/generated';
import { canEndRange, type DateSelection, type SelectionRules } from '@/lib/range-selection';
import { useExploreFilters } from '@/stores/explore';

export function getSelectionRules({
  availableNights,
  earliestCheckIn,
  maxNights,
}: ListingDetail): SelectionRules {
  return { availableNights, maxNights, minDate: earliestCheckIn };
}

/** The dates on a listing's calendar. They start as Explore's, if the listing is open on those. */
export function useStaySelection(listing: ListingDetail | undefined) {
  const dates = useExploreFilters((filters) => filters.dates);
  const [editedSelection, setSelection] = useState<DateSelection>();
  const isOpenOnDates =
    dates && (!listing || canEndRange(dates.checkIn, dates.checkOut, getSelectionRules(listing)));
  const initialSelection: DateSelection = isOpenOnDates ? { start: dates.checkIn, end: dates.checkOut } : {};
  return [editedSelection ?? initialSelection, setSelection] as const;
}
