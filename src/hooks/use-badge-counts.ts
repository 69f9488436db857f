import { useQuery } from '@tanstack/react-query';

import type { BadgeCounts } from '@/api/generated';
import { getBadgeCountsOptions } from '@/api/generated/@tanstack/react-query.gen';

const NO_BADGES: BadgeCounts = {
  unreadMessages: 0,
  unreadNotifications: 0,
  unansweredRequests: 0,
  adminTasks: 0,
};

/** The counts come from the server, so they agree across devices and need no notification permission. */
export function useBadgeCounts(): BadgeCounts {
  return useQuery(getBadgeCountsOptions()).data ?? NO_BADGES;
}
