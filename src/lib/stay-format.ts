import type { MemberSummary, StayDates, StayRequestSummary } from '@/api/generated';

import {
  formatCount,
  formatDateRange,
  formatNights,
  getFirstName,
  joinDetails,
  preventLineBreaks,
} from './format';

/** "12–15 Mar · 3 nights" */
export function formatStayDates({ checkIn, checkOut }: StayDates) {
  return joinDetails(formatDateRange(checkIn, checkOut), formatNights(checkIn, checkOut));
}

/** "12–15 Mar · 3 nights · 1 guest" */
export function formatStayDetails(request: StayRequestSummary) {
  return joinDetails(formatStayDates(request), preventLineBreaks(formatCount(request.guests, 'guest')));
}

/** A request outlives its listing, and is then named after its city. */
export function getStayTitle({ listing, city }: StayRequestSummary) {
  return listing?.title ?? `Stay in ${city}`;
}

export function getShortName(member: MemberSummary) {
  return member.deleted ? member.name : getFirstName(member.name);
}
