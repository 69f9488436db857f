/** One query holds each thread. Its refetches, history pages and socket frames all merge into it. */
import { queryOptions } from '@tanstack/react-query';

import { queryClient } from '@/api';
import { getThread, listMessages, type Message, type Thread } from '@/api/generated';
import { getThreadQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { refreshQueries } from '@/realtime';

import { getFirstSequence, getLastSequence, mergeMessages } from './merge-messages';

const PAGE_SIZE = 50;
const STORED_MESSAGE_COUNT = 30;

const threadsFilter = { queryKey: [{ _id: 'getThread' }] };

export function getThreadQueryOptions(memberId: string) {
  return queryOptions({
    queryKey: getThreadQueryKey({ path: { memberId } }),
    queryFn: ({ signal }) => fetchThread(memberId, signal),
    // A frame marks the data as fresh although it updates only a part of it.
    staleTime: 0,
  });
}

export function getCachedThread(memberId: string): Thread | undefined {
  return queryClient.getQueryData(getThreadQueryKey({ path: { memberId } }));
}

/** Finds a stay request among the cards of the cached threads. */
export function findThreadRequest(requestId: string) {
  return queryClient
    .getQueriesData<Thread>(threadsFilter)
    .flatMap(([, thread]) => thread?.requests ?? [])
    .find(({ id }) => id === requestId);
}

async function fetchThread(memberId: string, signal: AbortSignal): Promise<Thread> {
  const { data: fetched } = await getThread({ path: { memberId }, signal });
  const missedMessages = await fetchMissedMessages(fetched, signal);
  // Frames that arrived during the requests can be newer than the responses.
  const cached = getCachedThread(memberId) ?? fetched;
  return {
    ...fetched,
    messages: mergeMessages(cached.messages, [...missedMessages, ...fetched.messages]),
    readSequence: Math.max(cached.readSequence, fetched.readSequence),
    otherReadSequence: Math.max(cached.otherReadSequence, fetched.otherReadSequence),
  };
}

/** Fetches the messages between the cached ones and the latest ones, if one page holds them. */
async function fetchMissedMessages(
  { id, member, messages }: Thread,
  signal: AbortSignal,
): Promise<Message[]> {
  const afterSequence = getLastSequence(getCachedThread(member.id)?.messages ?? []);
  const limit = getFirstSequence(messages) - afterSequence - 1;
  if (afterSequence === 0 || limit < 1 || limit > PAGE_SIZE) return [];
  const { data } = await listMessages({ path: { threadId: id }, query: { afterSequence, limit }, signal });
  return data.items;
}

export async function fetchOlderMessages({ id, messages }: Thread): Promise<void> {
  const query = { beforeSequence: getFirstSequence(messages), limit: PAGE_SIZE };
  const { data } = await listMessages({ path: { threadId: id }, query });
  updateThread(id, (thread) => ({ messages: mergeMessages(thread.messages, data.items) }));
}

function findThread(threadId: string): Thread | undefined {
  return queryClient.getQueriesData<Thread>(threadsFilter).find(([, thread]) => thread?.id === threadId)?.[1];
}

function updateThread(threadId: string, getChanges: (thread: Thread) => Partial<Thread>): void {
  const thread = findThread(threadId);
  if (!thread) return;
  const queryKey = getThreadQueryKey({ path: { memberId: thread.member.id } });
  queryClient.setQueryData(queryKey, { ...thread, ...getChanges(thread) });
}

export function addMessage(message: Message): void {
  const thread = findThread(message.threadId);
  if (!thread) {
    // The thread may be loading for the first time.
    void refreshQueries({ ...threadsFilter, predicate: (query) => query.state.data === undefined });
  } else if (message.sequence > getLastSequence(thread.messages) + 1) {
    void refreshQueries({ queryKey: getThreadQueryKey({ path: { memberId: thread.member.id } }) });
  } else {
    // A cached copy wins, because a repeated ack does not know of a removal.
    updateThread(thread.id, ({ messages }) => ({ messages: mergeMessages([message], messages) }));
  }
}

export function removeMessageText(threadId: string, messageId: string): void {
  updateThread(threadId, ({ messages }) => ({
    messages: messages.map((message) =>
      message.id === messageId ? { ...message, text: '', removed: true } : message,
    ),
  }));
}

export function advanceReadMarker(
  threadId: string,
  marker: 'readSequence' | 'otherReadSequence',
  sequence: number,
): void {
  updateThread(threadId, (thread) => ({ [marker]: Math.max(thread[marker], sequence) }));
}

/** Keeps only the messages that a refetch replaces, so that older copies cannot outlive a removal. */
export function discardOlderMessages(threadId: string): void {
  updateThread(threadId, ({ messages }) => ({ messages: messages.slice(-STORED_MESSAGE_COUNT) }));
}

export function refreshInbox(): Promise<void> {
  return refreshQueries({ queryKey: [{ _id: 'listThreads' }] });
}
