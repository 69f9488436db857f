import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { StayRequestSummary, Thread } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { ScrollContent } from '@/components/ScrollContent';
import { StayRequestCard } from '@/components/StayRequestCard';
import { getFirstName } from '@/lib/format';
import { useOutboxEntries } from '@/stores/outbox';
import { createStyles, useTheme } from '@/theme';

import { MessageList } from './MessageList';
import { buildTimeline, hasOlderMessages } from './timeline';
import { useOpenThread } from './use-open-thread';
import type { MessageHistory } from './use-thread';

const MIN_WINDOW_HEIGHT_FOR_PIN = 640;

function isOpenRequest({ status }: StayRequestSummary) {
  return status === 'pending' || status === 'accepted';
}

export function Conversation({ thread, history }: { thread: Thread; history: MessageHistory }) {
  useOpenThread(thread);
  const outboxEntries = useOutboxEntries(thread.id);
  const { isLargeText } = useTheme();
  const { height } = useWindowDimensions();
  // Where a pinned card would leave little space for the messages, it scrolls with them.
  const canPinRequest = !isLargeText && height >= MIN_WINDOW_HEIGHT_FOR_PIN;
  const pinnedRequest = canPinRequest ? thread.requests.find(isOpenRequest) : undefined;
  const items = useMemo(() => {
    const otherRequests = thread.requests.filter((request) => request !== pinnedRequest);
    return buildTimeline(thread, otherRequests, outboxEntries);
  }, [thread, pinnedRequest, outboxEntries]);

  return (
    <>
      {pinnedRequest && <PinnedRequest request={pinnedRequest} />}
      {items.length > 0 ? (
        <MessageList
          items={items}
          memberName={thread.member.name}
          history={hasOlderMessages(thread) ? history : undefined}
        />
      ) : (
        <EmptyConversation thread={thread} />
      )}
    </>
  );
}

function PinnedRequest({ request }: { request: StayRequestSummary }) {
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) return null;

  return (
    <View style={styles.pinnedRequest}>
      <StayRequestCard request={request} />
    </View>
  );
}

function EmptyConversation({ thread: { member, readOnlyReason } }: { thread: Thread }) {
  return (
    <ScrollContent>
      {readOnlyReason ? (
        <EmptyState icon="chatbubbles-outline" title="No messages" />
      ) : (
        <EmptyState
          icon="chatbubbles-outline"
          title={`Say hello to ${getFirstName(member.name)}`}
          message="Once you’ve both written, you’re connected and can see each other’s connections-only posts."
        />
      )}
    </ScrollContent>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  pinnedRequest: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
