import type { RequestStatus, StayRequestSummary } from '@/api/generated';

import type { IconName } from './Icon';
import type { StatusTone } from './tone';

type StatusAppearance = { label: string; icon: IconName; tone: StatusTone };

export const statusAppearances: Record<RequestStatus, StatusAppearance> = {
  pending: { label: 'Pending', icon: 'time', tone: 'warning' },
  accepted: { label: 'Accepted', icon: 'checkmark-circle', tone: 'success' },
  declined: { label: 'Declined', icon: 'close-circle', tone: 'neutral' },
  cancelled: { label: 'Cancelled', icon: 'remove-circle', tone: 'neutral' },
  expired: { label: 'Expired', icon: 'hourglass', tone: 'neutral' },
  completed: { label: 'Completed', icon: 'checkmark-done-circle', tone: 'info' },
};

export function awaitsAnswer({ task }: StayRequestSummary) {
  return task === 'answer_request' || task === 'answer_dates';
}
