import { usePagedQuery } from '@/api';
import { listThreadsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { NotificationBell } from '@/components/NotificationBell';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { formatCount } from '@/lib/format';
import { useStackNavigation } from '@/navigation/stack';

import { ThreadRow } from './ThreadRow';

export function InboxScreen() {
  const navigation = useStackNavigation();
  const threads = usePagedQuery(listThreadsInfiniteOptions());
  const unreadCount = threads.data?.pages[0]?.unreadCount;
  const subtitle = unreadCount ? formatCount(unreadCount, 'unread message') : 'Your conversations';

  return (
    <Screen header={<Header title="Inbox" subtitle={subtitle} trailing={<NotificationBell />} />}>
      <PagedList
        query={threads}
        renderItem={({ item }) => <ThreadRow thread={item} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title="No messages yet"
            message="Say hello to a fellow, or request a stay. Your conversations will be here."
            action={{ label: 'Find fellows', onPress: () => navigation.popTo('Tabs', { screen: 'Fellows' }) }}
          />
        }
      />
    </Screen>
  );
}
