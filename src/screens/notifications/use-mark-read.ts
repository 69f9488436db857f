import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsInForeground } from '@/api';
import { markNotificationsReadMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useBadgeCounts } from '@/hooks/use-badge-counts';
import { navigationRef } from '@/navigation/navigation-ref';

import { refreshNotifications } from './use-badge-sync';

export function useMarkRead() {
  return useMutation({ ...markNotificationsReadMutation(), onSuccess: refreshNotifications });
}

function getOpenSubjectId(): string | undefined {
  const params = navigationRef.getCurrentRoute()?.params;
  if (params && 'requestId' in params) return params.requestId;
  return params && 'postId' in params ? params.postId : undefined;
}

/** Viewing a request or a post reads its notifications, however the member got there. */
export function useMarkOpenSubjectRead() {
  const { unreadNotifications } = useBadgeCounts();
  const { mutate } = useMarkRead();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (unreadNotifications === 0 || !isInForeground) return;

    function markOpenSubjectRead() {
      const subjectId = getOpenSubjectId();
      if (subjectId) mutate({ body: { subjectId } });
    }
    markOpenSubjectRead();
    return navigationRef.addListener('state', markOpenSubjectRead);
  }, [unreadNotifications, isInForeground, mutate]);
}
