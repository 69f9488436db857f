import dayjs from 'dayjs';

import type { ThreadSummary } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import type { OutboxEntry } from '@/stores/outbox';

interface ThreadPreview {
  text: string;
  icon?: IconName;
  isError?: boolean;
}

/** Describes a thread's latest activity in one line. An unsent message takes precedence. */
export function buildThreadPreview(thread: ThreadSummary, outboxEntries: OutboxEntry[]): ThreadPreview {
  const failedEntry = outboxEntries.find((entry) => entry.errorCode);
  if (failedEntry) return { text: `Not sent: ${failedEntry.text}`, icon: 'alert-circle', isError: true };

  const pendingEntry = outboxEntries.at(-1);
  if (pendingEntry) return { text: `You: ${pendingEntry.text}`, icon: 'time-outline' };

  const { member, lastMessage, lastMessageAt } = thread;
  if (!lastMessage || dayjs(lastMessage.sentAt).isBefore(lastMessageAt)) {
    return { text: 'Stay request', icon: 'home-outline' };
  }
  if (lastMessage.removed) return { text: 'Message removed' };
  return { text: lastMessage.senderId === member.id ? lastMessage.text : `You: ${lastMessage.text}` };
}
