/** Formats ISO timestamps, in the device's time zone unless one is given. The examples are for en-GB. */
import dayjs from 'dayjs';

import { countNights, getCalendarDate, getToday } from '../calendar-date';
import { formatCalendarDate, formatDate } from './dates';
import { formatWithOptions, getClockOptions } from './locale';

const DAYS_PER_WEEK = 7;

/** "09:14" or "9:14 am", by the device's clock setting. */
export function formatTime(instant: string, timeZone?: string) {
  return formatWithOptions(new Date(instant), { ...getClockOptions(), timeZone });
}

/** Formats a wall-clock `HH:mm` value, which has no time zone. */
export function formatTimeOfDay(time: string) {
  return formatTime(`2000-01-01T${time}:00Z`, 'UTC');
}

/** "2 Mar, 09:14" */
export function formatDateTime(instant: string) {
  return `${formatDate(getCalendarDate(instant))}, ${formatTime(instant)}`;
}

function measureAge(instant: string) {
  const date = getCalendarDate(instant);
  const minutes = dayjs().diff(instant, 'minute');
  return { date, minutes, hours: Math.floor(minutes / 60), days: countNights(date, getToday()) };
}

/** For a list row: "Now", "10 min", "3 h", "Yesterday", "Mon", "18 Feb". */
export function formatShortAge(instant: string) {
  const { date, minutes, hours, days } = measureAge(instant);
  if (minutes < 1) return 'Now';
  if (hours < 1) return `${minutes} min`;
  if (hours < 24) return `${hours} h`;
  if (days <= 1) return 'Yesterday';
  return days < DAYS_PER_WEEK ? formatCalendarDate(date, { weekday: 'short' }) : formatDate(date);
}

/** For a sentence: "just now", "10 min ago", "2 h ago", "yesterday", "3 days ago", "18 Feb". */
export function formatTimeAgo(instant: string) {
  const { date, minutes, hours, days } = measureAge(instant);
  if (minutes < 1) return 'just now';
  if (hours < 24) return `${formatShortAge(instant)} ago`;
  if (days <= 1) return 'yesterday';
  return days < DAYS_PER_WEEK ? `${days} days ago` : formatDate(date);
}

/** "Today", "Yesterday", "Monday", "Fri 12 Mar". */
export function formatDaySeparator(instant: string) {
  const { date, days } = measureAge(instant);
  if (days <= 0) return 'Today';
  if (days === 1) return 'Yesterday';
  return days < DAYS_PER_WEEK ? formatCalendarDate(date, { weekday: 'long' }) : formatDate(date, 'weekday');
}
