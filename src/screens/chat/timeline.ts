import dayjs from 'dayjs';

import type { Message, StayRequestSummary, Thread } from '@/api/generated';
import type { OutboxEntry } from '@/stores/outbox';

import { getFirstSequence } from './merge-messages';

const GROUP_INTERVAL_MINUTES = 10;

export interface MessageItem {
  type: 'message';
  /** The same before and after the ack. */
  id: string;
  time: string;
  text: string;
  /** Every status but `received` is of the viewer's own message. */
  status: 'received' | 'pending' | 'failed' | 'sent' | 'read';
  messageId?: string;
  clientId: string;
  isRemoved?: boolean;
  /** The next row is a message with the same status, sent soon after. The last of a group has the caption. */
  continuesGroup?: boolean;
}

type RequestItem = { type: 'request'; id: string; time: string; request: StayRequestSummary };
type DayItem = { type: 'day'; id: string; time: string };
export type TimelineItem = MessageItem | RequestItem | DayItem;

export function hasOlderMessages(thread: Thread): boolean {
  return getFirstSequence(thread.messages) > 1;
}

function buildMessageItem(message: Message, { member, otherReadSequence }: Thread): MessageItem {
  const { id, senderId, clientId, sequence, text, sentAt, removed } = message;
  const isOwn = senderId !== member.id;
  const ownStatus = sequence <= otherReadSequence ? 'read' : 'sent';
  return {
    type: 'message',
    id: isOwn ? clientId : id,
    time: sentAt,
    text,
    status: isOwn ? ownStatus : 'received',
    messageId: id,
    clientId,
    isRemoved: removed,
  };
}

function buildUnsentItem({ clientId, createdAt, text, errorCode }: OutboxEntry): MessageItem {
  const status = errorCode ? 'failed' : 'pending';
  return { type: 'message', id: clientId, time: createdAt, text, status, clientId };
}

/** Omits a request that predates the loaded messages, until paging reaches it. */
function insertRequests(messages: MessageItem[], requests: StayRequestSummary[], isPartial: boolean) {
  const items: TimelineItem[] = [...messages];
  for (const request of requests) {
    const index = items.findIndex(({ time }) => !dayjs(time).isBefore(request.createdAt));
    if (index === 0 && isPartial) continue;
    const item: RequestItem = { type: 'request', id: request.id, time: request.createdAt, request };
    items.splice(index < 0 ? items.length : index, 0, item);
  }
  return items;
}

function isSameDay(first: TimelineItem, second: TimelineItem): boolean {
  return dayjs(first.time).isSame(second.time, 'day');
}

function isSameGroup(item: MessageItem, next: TimelineItem | undefined): boolean {
  return (
    next?.type === 'message' &&
    next.status === item.status &&
    item.status !== 'failed' &&
    isSameDay(item, next) &&
    dayjs(next.time).diff(item.time, 'minute') < GROUP_INTERVAL_MINUTES
  );
}

/** Returns the rows of a chat, oldest first. Unsent messages come last. */
export function buildTimeline(
  thread: Thread,
  requests: StayRequestSummary[],
  outboxEntries: OutboxEntry[],
): TimelineItem[] {
  const isPartial = hasOlderMessages(thread);
  const delivered = thread.messages.map((message) => buildMessageItem(message, thread));
  // A message whose ack was lost is in both lists.
  const unsent = outboxEntries.filter(({ clientId }) => !delivered.some(({ id }) => id === clientId));
  const items = [...insertRequests(delivered, requests, isPartial), ...unsent.map(buildUnsentItem)];

  return items.flatMap((item, index): TimelineItem[] => {
    const previous = items[index - 1];
    const startsDay = previous ? !isSameDay(previous, item) : !isPartial;
    const row =
      item.type === 'message' ? { ...item, continuesGroup: isSameGroup(item, items[index + 1]) } : item;
    return startsDay ? [{ type: 'day', id: `day-${item.id}`, time: item.time }, row] : [row];
  });
}
