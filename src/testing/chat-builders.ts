import type { Message, Thread, ThreadSummary } from '@/api/generated';

import { buildMemberSummary } from './builders';

/** A message from the other member, unless `senderId` is overridden. */
export function buildMessage(sequence: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    threadId: 'thread-id',
    sequence,
    senderId: 'member-id',
    clientId: `client-${sequence}`,
    text: `Message ${sequence}`,
    sentAt: '2027-03-01T12:00:00Z',
    removed: false,
    ...overrides,
  };
}

export function buildThread(overrides: Partial<Thread> = {}): Thread {
  return {
    id: 'thread-id',
    member: buildMemberSummary(),
    requests: [],
    messages: [],
    readSequence: 0,
    otherReadSequence: 0,
    ...overrides,
  };
}

export function buildThreadSummary(overrides: Partial<ThreadSummary> = {}): ThreadSummary {
  const lastMessage = buildMessage(1);
  return {
    id: 'thread-id',
    member: buildMemberSummary(),
    lastMessage,
    lastMessageAt: lastMessage.sentAt,
    unreadCount: 0,
    ...overrides,
  };
}
