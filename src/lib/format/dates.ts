/** Formats calendar dates (`YYYY-MM-DD`). The examples are for en-GB; the year shows unless it is this one. */
import { countNights, getToday } from '../calendar-date';
import { formatWithOptions } from './locale';
import { formatCount } from './text';

const optionsByStyle = {
  /** "12 Mar" */
  short: { day: 'numeric', month: 'short' },
  /** "12 March" */
  long: { day: 'numeric', month: 'long' },
  /** "Fri 12 Mar" */
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** "Friday 12 March" */
  full: { weekday: 'long', day: 'numeric', month: 'long' },
} as const;

export type DateStyle = keyof typeof optionsByStyle;

/** Parses and formats in UTC, so the date never shifts with the device's time zone. */
export function formatCalendarDate(date: string, options: Intl.DateTimeFormatOptions) {
  return formatWithOptions(new Date(`${date}T12:00:00Z`), {
    ...options,
    calendar: 'gregory',
    timeZone: 'UTC',
  });
}

function isSameYear(first: string, second: string) {
  return first.slice(0, 4) === second.slice(0, 4);
}

export function formatDate(date: string, style: DateStyle = 'short') {
  const year = isSameYear(date, getToday()) ? undefined : 'numeric';
  return formatCalendarDate(date, { ...optionsByStyle[style], year });
}

/** "12–15 Mar" or "28 Mar – 2 Apr". Hermes has no `Intl.DateTimeFormat.formatRange`. */
export function formatDateRange(start: string, end: string) {
  if (start === end) return formatDate(start);
  if (!isSameYear(start, end)) return `${formatDate(start)} – ${formatDate(end)}`;

  const startText = formatCalendarDate(start, optionsByStyle.short);
  const endText = formatDate(end);
  const isSameMonth = start.slice(0, 7) === end.slice(0, 7);
  // The days can be merged only where the day is the sole number, as opposed to "12.3." or "3月12日".
  const [startDay, ...otherNumbers] = startText.match(/\d+/g) ?? [];
  if (!isSameMonth || !startDay || otherNumbers.length > 0) return `${startText} – ${endText}`;

  return endText.replace(/\b\d{1,2}\b(\.?)/, (endDay, period: string) => `${startDay}${period}–${endDay}`);
}

/** "3 nights" */
export function formatNights(checkIn: string, checkOut: string) {
  return formatCount(countNights(checkIn, checkOut), 'night');
}

/** "March 2027". Accepts a calendar date or an ISO timestamp. */
export function formatMonth(date: string) {
  return formatCalendarDate(date.slice(0, 10), { month: 'long', year: 'numeric' });
}
