import type { CancellationPreview, StayInProgress } from '@/api/generated';
import { formatCount, formatDate } from '@/lib/format';

/** "2 accepted stays and 1 pending request", or an empty string if the action cancels nothing. */
export function describeCancellations({ pendingCount, upcomingCount, staysInProgress }: CancellationPreview) {
  const acceptedCount = upcomingCount + staysInProgress.length;
  return [
    acceptedCount > 0 && formatCount(acceptedCount, 'accepted stay'),
    pendingCount > 0 && formatCount(pendingCount, 'pending request'),
  ]
    .filter(Boolean)
    .join(' and ');
}

/** One sentence a stay, or an empty string if there is none. */
export function describeStaysInProgress(firstName: string, stays: StayInProgress[]) {
  return stays
    .map(({ role, checkOut }) => {
      const activity = role === 'host' ? 'hosting a guest' : 'staying with a host';
      return `${firstName} is ${activity} right now, until ${formatDate(checkOut, 'weekday')}.`;
    })
    .join(' ');
}
