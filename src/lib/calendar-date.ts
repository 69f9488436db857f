/** Arithmetic on `YYYY-MM-DD` strings. It runs in UTC, so no result depends on the device's time zone. */
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { formatWithOptions } from './format/locale';

dayjs.extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';
const DAYS_PER_WEEK = 7;

export function addDays(date: string, dayCount: number) {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function addMonths(date: string, monthCount: number) {
  return dayjs.utc(date).add(monthCount, 'month').format(DATE_FORMAT);
}

export function getMonthStart(date: string) {
  return dayjs.utc(date).startOf('month').format(DATE_FORMAT);
}

export function getDayOfMonth(date: string) {
  return dayjs.utc(date).date();
}

/** Returns the month of `date` in rows that start on `firstWeekday` (0 is Sunday), padded with undefined. */
export function getMonthWeeks(date: string, firstWeekday: number) {
  const monthStart = dayjs.utc(date).startOf('month');
  const dayCount = monthStart.daysInMonth();
  const paddingCount = (monthStart.day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((paddingCount + dayCount) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
      const offset = weekIndex * DAYS_PER_WEEK + dayIndex - paddingCount;
      return offset >= 0 && offset < dayCount ? monthStart.add(offset, 'day').format(DATE_FORMAT) : undefined;
    }),
  );
}

export function countNights(checkIn: string, checkOut: string) {
  return dayjs.utc(checkOut).diff(dayjs.utc(checkIn), 'day');
}

/** Returns the date on which `instant` falls in the device's time zone. */
export function getCalendarDate(instant: string | Date) {
  return dayjs(instant).format(DATE_FORMAT);
}

/** `timeZone` defaults to the device's. */
export function getToday(timeZone?: string) {
  const now = new Date();
  if (!timeZone) return getCalendarDate(now);

  try {
    // dayjs's timezone plugin parses a localized date string, which Hermes cannot do.
    const options = { year: 'numeric', month: '2-digit', day: '2-digit', timeZone } as const;
    const [month, day, year] = formatWithOptions(now, options, 'en-US').split('/');
    return `${year}-${month}-${day}`;
  } catch {
    // Hermes knows only the system's time zones, and older systems lack names such as Europe/Kyiv.
    return getCalendarDate(now);
  }
}
