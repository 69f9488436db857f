import type { NightRange } from '@/api/generated';
import { formatDateRange } from '@/lib/format';

import { Tag } from './Tag';

export function AvailabilityTag({ nights }: { nights: NightRange | undefined }) {
  return nights ? (
    <Tag icon="calendar-outline" label={`Open ${formatDateRange(nights.start, nights.end)}`} />
  ) : (
    <Tag icon="calendar-outline" tone="neutral" label="No open dates" />
  );
}
