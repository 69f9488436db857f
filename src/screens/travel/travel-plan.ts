import type { ListingSummary, Place, Post } from '@/api/generated';
import { formatStayDates } from '@/lib/stay-format';

type TripDates = { travelFrom: string; travelTo: string };

export type TravelPlan = Post & TripDates & { place: Place };

export function isTravelPlan(post: Post): post is TravelPlan {
  return post.kind === 'travel';
}

/** "3–9 Apr · 6 nights" */
export function formatTripDates(dates: TripDates) {
  return formatStayDates(getStayDates(dates));
}

export function getStayDates({ travelFrom, travelTo }: TripDates) {
  return { checkIn: travelFrom, checkOut: travelTo };
}

/** Labels a matching listing with the trip's dates, because its next open nights may end before the trip. */
export function applyTripDates(listing: ListingSummary, { travelFrom, travelTo }: TripDates): ListingSummary {
  return { ...listing, nextAvailable: { start: travelFrom, end: travelTo } };
}
