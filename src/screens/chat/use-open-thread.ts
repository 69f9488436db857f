import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsInForeground } from '@/api';
import type { Thread } from '@/api/generated';
import { markThreadReadMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useOpenThreadStore } from '@/stores/open-thread';

import { advanceReadMarker, refreshInbox } from './thread-cache';

/** While the member can see the thread, records it as the open one and marks its messages as read. */
export function useOpenThread({ id: threadId, member, messages, readSequence }: Thread): void {
  const isInForeground = useIsInForeground();
  const isVisible = useIsFocused() && isInForeground;
  const { mutate: markRead } = useMutation({
    ...markThreadReadMutation(),
    // Offline, the call waits for the network, also after the screen has closed.
    networkMode: 'online',
    retry: 3,
    onSuccess(_, { path, body }) {
      advanceReadMarker(path.threadId, 'readSequence', body.sequence);
      void refreshInbox();
    },
  });

  const unreadMessages = messages.filter(
    ({ senderId, sequence }) => senderId === member.id && sequence > readSequence,
  );
  const seenMessage = isVisible ? unreadMessages.at(-1) : undefined;
  const sequence = seenMessage?.sequence;
  useAnnouncement(seenMessage && `${member.name}: ${seenMessage.text}`);

  useEffect(() => {
    if (sequence) markRead({ path: { threadId }, body: { sequence } });
  }, [markRead, threadId, sequence]);

  useEffect(() => {
    if (!isVisible) return undefined;
    useOpenThreadStore.setState({ threadId });
    return () => useOpenThreadStore.setState({ threadId: undefined });
  }, [isVisible, threadId]);
}
