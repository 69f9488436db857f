import type { NightRange, StayDates } from '@/api/generated';

import { addDays, countNights } from './calendar-date';

export type DateSelection = { start?: string; end?: string };

export type SelectionRules = {
  /**
   * In a `stay`, the default, `end` is the check-out day: it follows `start` and its night is not used.
   * In an `inclusive` range, `end` is the last day and may equal `start`.
   */
  mode?: 'stay' | 'inclusive';
  minDate?: string;
  maxDate?: string;
  /** Each range ends on its last night. Without this list, every night is available. */
  availableNights?: readonly NightRange[];
  maxNights?: number;
};

export function containsDate(range: NightRange, date: string) {
  return range.start <= date && date <= range.end;
}

function isWithinBounds(date: string, { minDate = date, maxDate = date }: SelectionRules) {
  return minDate <= date && date <= maxDate;
}

/** Adjacent ranges count as one. */
function coversNights(ranges: readonly NightRange[], firstNight: string, lastNight: string): boolean {
  const range = ranges.find((candidate) => containsDate(candidate, firstNight));
  if (!range) return false;
  return lastNight <= range.end || coversNights(ranges, addDays(range.end, 1), lastNight);
}

function isNightAvailable(date: string, rules: SelectionRules) {
  return (
    isWithinBounds(date, rules) && (!rules.availableNights || coversNights(rules.availableNights, date, date))
  );
}

export function canEndRange(start: string, end: string, rules: SelectionRules) {
  const { mode = 'stay', availableNights, maxNights = Infinity } = rules;
  const lastNight = mode === 'stay' ? addDays(end, -1) : end;
  return (
    start <= lastNight &&
    isWithinBounds(end, rules) &&
    countNights(start, lastNight) < maxNights &&
    (!availableNights || coversNights(availableNights, start, lastNight))
  );
}

export function getDayAvailability(date: string, rules: SelectionRules) {
  if (isNightAvailable(date, rules)) return 'available';
  const isCheckOutDay =
    rules.mode !== 'inclusive' && isWithinBounds(date, rules) && isNightAvailable(addDays(date, -1), rules);
  return isCheckOutDay ? 'checkOutOnly' : 'unavailable';
}

/** Returns the selection after a tap on `date`, or `selection` itself when the tap has no effect. */
export function selectDate(selection: DateSelection, date: string, rules: SelectionRules): DateSelection {
  const { start, end } = selection;
  if (start && !end) {
    if (canEndRange(start, date, rules)) return { start, end: date };
    if (date === start) return {};
  }
  return isNightAvailable(date, rules) ? { start: date } : selection;
}

export function getRangePosition({ start, end }: DateSelection, date: string) {
  if (date === start) return !end || end === start ? 'single' : 'start';
  if (date === end) return 'end';
  return start && end && start < date && date < end ? 'middle' : undefined;
}

/** Undefined until both dates are selected. */
export function toStayDates({ start, end }: DateSelection): StayDates | undefined {
  return start && end ? { checkIn: start, checkOut: end } : undefined;
}
