import { useState } from 'react';

import { Button } from '@/components/Button';
import { Stepper } from '@/components/form';
import { Sheet } from '@/components/overlay';
import { updateExploreFilters, useExploreFilters } from '@/stores/explore';

const MAX_GUEST_COUNT = 16;

export function GuestsSheet({ onClose }: { onClose: () => void }) {
  const [guests, setGuests] = useState(useExploreFilters((filters) => filters.guests));

  function applyGuests() {
    updateExploreFilters({ guests });
    onClose();
  }

  return (
    <Sheet
      visible
      title="Who’s coming?"
      onClose={onClose}
      footer={<Button label="Show stays" onPress={applyGuests} />}
    >
      <Stepper
        label="Guests"
        description="Including you"
        min={1}
        max={MAX_GUEST_COUNT}
        value={guests}
        onChange={setGuests}
      />
    </Sheet>
  );
}
