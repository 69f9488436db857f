import { useEffect } from 'react';

import {
  getBadgeCountsQueryKey,
  listNotificationsInfiniteQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { useBadgeCounts } from '@/hooks/use-badge-counts';
import { useAdapters } from '@/platform';
import { refreshQueries, subscribeToFrame } from '@/realtime';

const BADGE_FRAME_TYPES = ['ready', 'badges:changed', 'message:new', 'request:update'] as const;

export async function refreshNotifications(): Promise<void> {
  await Promise.all([
    refreshQueries({ queryKey: getBadgeCountsQueryKey() }),
    refreshQueries({ queryKey: listNotificationsInfiniteQueryKey() }),
  ]);
}

/** Keeps the badge counts current, in the app and on its icon. */
export function useBadgeSync() {
  const { notifications, crashReports } = useAdapters();
  const { unreadMessages, unreadNotifications } = useBadgeCounts();
  const unreadCount = unreadMessages + unreadNotifications;

  useEffect(() => {
    const subscriptions = BADGE_FRAME_TYPES.map((type) => subscribeToFrame(type, refreshNotifications));
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, []);

  useEffect(() => {
    notifications.setBadgeCount(unreadCount).catch(crashReports.recordError);
  }, [notifications, crashReports, unreadCount]);
}
