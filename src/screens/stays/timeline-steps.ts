import dayjs from 'dayjs';

import type { StayEvent, StayEventType } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import type { CachedStayRequest } from '@/hooks/use-stay-request';
import { addDays, getToday } from '@/lib/calendar-date';
import { formatDate, formatDateRange, formatDateTime } from '@/lib/format';
import { getShortName } from '@/lib/stay-format';

export type TimelineStep = {
  /** `closed` marks an event that ended the request or a proposal without agreement. */
  state: 'done' | 'closed' | 'upcoming';
  icon: IconName;
  title: string;
  detail: string;
  note?: string;
};

const closingTypes: StayEventType[] = [
  'declined',
  'cancelled',
  'expired',
  'dates_declined',
  'dates_withdrawn',
];

function describeEvent({ type, actor, dates }: StayEvent, request: CachedStayRequest) {
  const name = actor === request.role ? 'You' : getShortName(request.otherMember);
  const dateRange = dates && formatDateRange(dates.checkIn, dates.checkOut);
  const titles: Record<StayEventType, string> = {
    created: `${name} sent the request`,
    accepted: `${name} accepted`,
    declined: `${name} declined`,
    cancelled: actor ? `${name} cancelled` : 'Cancelled automatically',
    expired: 'The request expired',
    completed: 'Stay completed',
    dates_proposed: `${name} suggested ${dateRange}`,
    dates_accepted: `${name} agreed to ${dateRange}`,
    dates_declined: `${name} declined ${dateRange}`,
    dates_withdrawn: `${name} withdrew ${dateRange}`,
  };
  return titles[type];
}

function buildEventStep(event: StayEvent, request: CachedStayRequest): TimelineStep {
  const isClosing = closingTypes.includes(event.type);
  return {
    state: isClosing ? 'closed' : 'done',
    icon: isClosing ? 'close' : 'checkmark',
    title: describeEvent(event, request),
    detail: formatDateTime(event.createdAt),
    note: event.note,
  };
}

function buildUpcomingStep(icon: IconName, title: string, detail: string): TimelineStep {
  return { state: 'upcoming', icon, title, detail };
}

function buildUpcomingSteps(request: CachedStayRequest): TimelineStep[] {
  const { status, role, expiresAt, checkIn, checkOut, timeZone } = request;
  const checkInStep = buildUpcomingStep('home-outline', 'Check in', formatDate(checkIn, 'full'));

  if (expiresAt) {
    const title = role === 'host' ? 'You answer' : `${getShortName(request.otherMember)} answers`;
    // `expiresAt` is exclusive: the end of the check-in day would read as the day after it.
    const deadline = dayjs(expiresAt).subtract(1, 'second').toISOString();
    return [buildUpcomingStep('time-outline', title, `By ${formatDateTime(deadline)}`), checkInStep];
  }
  if (status !== 'accepted') return [];
  return [
    getToday(timeZone) <= checkIn
      ? checkInStep
      : buildUpcomingStep('exit-outline', 'Check out', formatDate(checkOut, 'full')),
    buildUpcomingStep('star-outline', 'Leave a review', `From ${formatDate(addDays(checkOut, 1), 'long')}`),
  ];
}

/** The recorded events, followed by the steps to come. */
export function buildTimelineSteps(request: CachedStayRequest): TimelineStep[] {
  return [...request.timeline.map((event) => buildEventStep(event, request)), ...buildUpcomingSteps(request)];
}
