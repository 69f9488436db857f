import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/navigation/stack';

import { ChatFooter } from './ChatFooter';
import { ChatHeader } from './ChatHeader';
import { ChatSkeleton } from './ChatSkeleton';
import { Conversation } from './Conversation';
import { useThread } from './use-thread';

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { query, thread, history } = useThread(route.params.memberId);
  const canSend = thread && !thread.readOnlyReason;

  return (
    <Screen
      avoidKeyboard
      header={<ChatHeader thread={thread} />}
      footer={thread && <ChatFooter thread={thread} />}
      offlineMessage={canSend ? 'You’re offline. Messages will send later.' : undefined}
    >
      <QueryContent
        query={{ ...query, data: query.isPending ? undefined : thread }}
        skeleton={<ChatSkeleton />}
        unavailable={{ title: 'Chat unavailable', message: 'You can’t message this member at the moment.' }}
      >
        {(loadedThread) => <Conversation thread={loadedThread} history={history} />}
      </QueryContent>
    </Screen>
  );
}
