import { useState } from 'react';

import type { StayDates } from '@/api/generated';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { RangeCalendar } from '@/components/calendar/RangeCalendar';
import { Sheet } from '@/components/overlay';
import { type DateSelection, toStayDates } from '@/lib/range-selection';
import { updateExploreFilters, useExploreFilters } from '@/stores/explore';

export function DatesSheet({ onClose }: { onClose: () => void }) {
  const appliedDates = useExploreFilters((filters) => filters.dates);
  const [selection, setSelection] = useState<DateSelection>({
    start: appliedDates?.checkIn,
    end: appliedDates?.checkOut,
  });
  const selectedDates = toStayDates(selection);

  function applyDates(dates: StayDates | undefined) {
    updateExploreFilters({ dates });
    onClose();
  }

  return (
    <Sheet
      visible
      title="When are you going?"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="outline" label="Clear" onPress={() => applyDates(undefined)} />
          <Button label="Show stays" disabled={!selectedDates} onPress={() => applyDates(selectedDates)} />
        </ButtonRow>
      }
    >
      <RangeCalendar value={selection} onChange={setSelection} />
    </Sheet>
  );
}
