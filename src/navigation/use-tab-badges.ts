import { useBadgeCounts } from '@/hooks/use-badge-counts';

import type { TabParams } from './params';

/** The count on each tab. Zero or no entry shows no badge. */
export function useTabBadges(): Partial<Record<keyof TabParams, number>> {
  const { unreadMessages, unansweredRequests, adminTasks } = useBadgeCounts();
  return { Inbox: unreadMessages, Me: unansweredRequests + adminTasks };
}
