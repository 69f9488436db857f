import { useLinkTo } from '@react-navigation/native';

import { usePagedQuery } from '@/api';
import type { Notification } from '@/api/generated';
import { listNotificationsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { showErrorToast } from '@/components/overlay';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SkeletonRows } from '@/components/Skeleton';
import { useBadgeCounts } from '@/hooks/use-badge-counts';
import type { ScreenProps } from '@/navigation/stack';

import { NotificationRow } from './NotificationRow';
import { PermissionPrompt } from './PermissionNotice';
import { useMarkRead } from './use-mark-read';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const notifications = usePagedQuery(listNotificationsInfiniteOptions());
  const { unreadNotifications } = useBadgeCounts();
  const { mutate: markRead } = useMarkRead();
  const linkTo = useLinkTo();
  const hasUnread = unreadNotifications > 0;

  function openNotification({ id, read, path }: Notification) {
    if (!read) markRead({ body: { subjectId: id } });
    linkTo(path);
  }

  function markAllRead() {
    markRead({ body: {} }, { onError: showErrorToast });
  }

  const header = (
    <Header
      back
      title="Notifications"
      subtitle={hasUnread ? `${unreadNotifications} new` : notifications.data && 'Nothing new'}
      trailing={
        hasUnread && <IconButton icon="checkmark-done" label="Mark all as read" onPress={markAllRead} />
      }
    />
  );

  return (
    <Screen header={header}>
      <PagedList
        query={notifications}
        header={<PermissionPrompt reason="Hear about requests and messages as they arrive." />}
        skeleton={<SkeletonRows lineCount={3} />}
        renderItem={({ item }) => (
          <NotificationRow notification={item} onPress={() => openNotification(item)} />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="No notifications yet"
            message="Requests, replies and reviews appear here."
            action={{
              label: 'Notification settings',
              onPress: () => navigation.navigate('NotificationSettings'),
            }}
          />
        }
      />
    </Screen>
  );
}
