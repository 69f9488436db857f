import { useEffect } from 'react';

import { buildTagFilter, queryClient, usePagedQuery } from '@/api';
import type { ThreadSummary } from '@/api/generated';
import { listThreadsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { refreshQueries, subscribeToFrame } from '@/realtime';
import { useViewer } from '@/stores/session';

import { getLastSequence } from './merge-messages';
import {
  addMessage,
  advanceReadMarker,
  getCachedThread,
  getThreadQueryOptions,
  refreshInbox,
  removeMessageText,
} from './thread-cache';

const PREFETCHED_THREAD_COUNT = 5;

function refreshChat(): Promise<void> {
  return refreshQueries(buildTagFilter('chat'));
}

function subscribeToChatFrames(viewerId: string): () => void {
  const subscriptions = [
    subscribeToFrame('ready', refreshChat),
    subscribeToFrame('threads:changed', refreshChat),
    subscribeToFrame('error', ({ error }) => error.code === 'thread_read_only' && refreshChat()),
    subscribeToFrame('message:new', ({ message }) => {
      addMessage(message);
      return refreshInbox();
    }),
    subscribeToFrame('message:read', ({ threadId, readerId, sequence }) => {
      advanceReadMarker(threadId, readerId === viewerId ? 'readSequence' : 'otherReadSequence', sequence);
      return readerId === viewerId && refreshInbox();
    }),
    subscribeToFrame('message:removed', ({ threadId, id }) => {
      removeMessageText(threadId, id);
      return refreshChat();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

function prefetchThread({ member, lastMessage, requestId }: ThreadSummary): void {
  const cached = getCachedThread(member.id);
  const isCurrent =
    cached &&
    cached.requestId === requestId &&
    getLastSequence(cached.messages) >= (lastMessage?.sequence ?? 0);
  if (!isCurrent) void queryClient.prefetchQuery(getThreadQueryOptions(member.id));
}

/** Keeps the inbox and its most recent threads current on any screen, so that they are readable offline. */
export function useChatSync(): void {
  const viewerId = useViewer().id;
  const { items } = usePagedQuery(listThreadsInfiniteOptions());

  useEffect(() => subscribeToChatFrames(viewerId), [viewerId]);
  useEffect(() => items.slice(0, PREFETCHED_THREAD_COUNT).forEach(prefetchThread), [items]);
}
