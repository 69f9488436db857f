import fc from 'fast-check';

import type { AvailabilityKind, AvailabilityRange } from '@/api/generated';
import { addDays } from '@/lib/calendar-date';
import { containsDate } from '@/lib/range-selection';

import { addRange } from './availability-ranges';

function getAugustDate(day: number) {
  return addDays('2027-08-01', day - 1);
}

function buildRange(kind: AvailabilityKind, startDay: number, endDay: number): AvailabilityRange {
  return { kind, start: getAugustDate(startDay), end: getAugustDate(endDay) };
}

test('merges the open ranges that a new one adjoins', () => {
  const ranges = [buildRange('open', 1, 5), buildRange('open', 10, 15)];

  expect(addRange(ranges, buildRange('open', 6, 9))).toEqual([buildRange('open', 1, 15)]);
});

test('keeps the open range beneath blocked nights', () => {
  expect(addRange([buildRange('open', 1, 31)], buildRange('blocked', 10, 12))).toEqual([
    buildRange('open', 1, 31),
    buildRange('blocked', 10, 12),
  ]);
});

test('makes a night available exactly when its latest selection opened it', () => {
  const rangeArbitrary = fc
    .tuple(fc.constantFrom('open', 'blocked'), fc.integer({ min: 1, max: 20 }), fc.nat(10))
    .map(([kind, startDay, extraNightCount]) => buildRange(kind, startDay, startDay + extraNightCount));

  fc.assert(
    fc.property(fc.array(rangeArbitrary), (selections) => {
      const ranges = selections.reduce<AvailabilityRange[]>(addRange, []);

      for (let day = 1; day <= 31; day += 1) {
        const listKinds = (candidates: AvailabilityRange[]) =>
          candidates.filter((range) => containsDate(range, getAugustDate(day))).map((range) => range.kind);
        expect(listKinds(ranges).join() === 'open').toBe(listKinds(selections).at(-1) === 'open');
      }
    }),
    { seed: 1 },
  );
});
