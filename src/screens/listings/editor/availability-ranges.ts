import type { AvailabilityRange } from '@/api/generated';
import { addDays } from '@/lib/calendar-date';

/** Returns the parts of `range` that lie before and after `removed`. */
function subtractRange(range: AvailabilityRange, removed: AvailabilityRange): AvailabilityRange[] {
  if (range.end < removed.start || removed.end < range.start) return [range];
  return [
    { ...range, end: addDays(removed.start, -1) },
    { ...range, start: addDays(removed.end, 1) },
  ].filter(({ start, end }) => start <= end);
}

function canMerge(first: AvailabilityRange, second: AvailabilityRange) {
  return (
    first.kind === second.kind &&
    first.start <= addDays(second.end, 1) &&
    second.start <= addDays(first.end, 1)
  );
}

function mergeRanges(first: AvailabilityRange, second: AvailabilityRange): AvailabilityRange {
  return {
    kind: first.kind,
    start: first.start < second.start ? first.start : second.start,
    end: first.end > second.end ? first.end : second.end,
  };
}

/**
 * Merges `added` with the ranges of its kind that it overlaps or adjoins. Opening nights unblocks them.
 * Blocking keeps the open range beneath, so removing the block reopens its nights.
 */
export function addRange(
  ranges: readonly AvailabilityRange[],
  added: AvailabilityRange,
): AvailabilityRange[] {
  const merged = ranges.filter((range) => canMerge(range, added)).reduce(mergeRanges, added);
  const otherRanges = ranges
    .filter((range) => !canMerge(range, added))
    .flatMap((range) => (range.kind === 'blocked' ? subtractRange(range, added) : range));
  return [...otherRanges, merged].sort((first, second) => first.start.localeCompare(second.start));
}
