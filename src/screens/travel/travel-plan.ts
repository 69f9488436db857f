import type { Place, Post } from '@/api/generated';
import { formatDateRange, formatNights, joinDetails } from '@/lib/format';

type TripDates = { travelFrom: string; travelTo: string };

export type TravelPlan = Post & TripDates & { place: Place };

export function isTravelPlan(post: Post): post is TravelPlan {
  return post.kind === 'travel';
}

/** "3–9 Apr · 6 nights" */
export function formatTripDates({ travelFrom, travelTo }: TripDates) {
  return joinDetails(formatDateRange(travelFrom, travelTo), formatNights(travelFrom, travelTo));
}

export function getStayDates({ travelFrom, travelTo }: TripDates) {
  return { checkIn: travelFrom, checkOut: travelTo };
}
