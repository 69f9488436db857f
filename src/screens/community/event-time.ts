/** The API gives an event's times as wall-clock times at its place, so nothing here converts time zones. */
import type { LocalDateTime, Place, Post } from '@/api/generated';
import { addDays } from '@/lib/calendar-date';
import { formatDate, formatTimeOfDay } from '@/lib/format';

export type EventPost = Post & { place: Place; eventStart: string; eventStartLocal: LocalDateTime };

export function isEvent(post: Post): post is EventPost {
  return post.kind === 'event';
}

export function splitLocalDateTime(value: LocalDateTime) {
  const [date = '', time = ''] = value.split('T');
  return { date, time };
}

function formatLocalDateTime(value: LocalDateTime) {
  const { date, time } = splitLocalDateTime(value);
  return `${formatDate(date, 'weekday')}, ${formatTimeOfDay(time)}`;
}

function formatEnd({ eventStartLocal, eventEndLocal }: EventPost) {
  if (!eventEndLocal) return '';
  const end = splitLocalDateTime(eventEndLocal);
  const isSameDay = end.date === splitLocalDateTime(eventStartLocal).date;
  return isSameDay ? `–${formatTimeOfDay(end.time)}` : ` – ${formatLocalDateTime(eventEndLocal)}`;
}

/** "Sat 13 Mar, 19:00–22:00 Lisbon time" */
export function formatEventTime(event: EventPost) {
  return `${formatLocalDateTime(event.eventStartLocal)}${formatEnd(event)} ${event.place.city} time`;
}

/** The stay that covers the night of each of the event's remaining days. */
export function getEventStayDates({ eventStartLocal, eventEndLocal }: EventPost, today: string) {
  const firstDate = splitLocalDateTime(eventStartLocal).date;
  const lastDate = splitLocalDateTime(eventEndLocal ?? eventStartLocal).date;
  return {
    checkIn: firstDate > today ? firstDate : today,
    checkOut: addDays(lastDate > today ? lastDate : today, 1),
  };
}
