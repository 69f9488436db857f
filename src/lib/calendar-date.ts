/** Arithmetic on `YYYY-MM-DD` strings. It runs in UTC, so no result depends on the device's time zone. */
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { formatWithOptions } from './format/locale';

dayjs.extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';

export function addDays(date: string, dayCount: number) {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function addMonths(date: string, monthCount: number) {
  return dayjs.utc(date).add(monthCount, 'month').format(DATE_FORMAT);
}

export function getMonthStart(date: string) {
  return dayjs.utc(date).startOf('month').format(DATE_FORMAT);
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
