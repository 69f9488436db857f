import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { findCachedItem, hasErrorCode } from '@/api';
import type { Thread, ThreadSummary } from '@/api/generated';

import { discardOlderMessages, fetchOlderMessages, getThreadQueryOptions } from './thread-cache';

export interface MessageHistory {
  hasFailed: boolean;
  loadOlderMessages(): void;
}

/** An inbox row is enough to show the header and to queue messages, also offline. */
function buildThreadFromInbox(memberId: string): Thread | undefined {
  const row = findCachedItem<ThreadSummary>('listThreads', ({ member }) => member.id === memberId);
  if (!row) return undefined;
  const { id, member, readOnlyReason, lastMessage } = row;
  return {
    id,
    member,
    readOnlyReason,
    requests: [],
    messages: lastMessage ? [lastMessage] : [],
    // Earlier unread messages are not on screen, so nothing may be marked as read yet.
    readSequence: lastMessage?.sequence ?? 0,
    otherReadSequence: lastMessage?.readAt ? lastMessage.sequence : 0,
  };
}

export function useThread(memberId: string) {
  const query = useQuery(getThreadQueryOptions(memberId));
  const olderPage = useMutation({ mutationFn: fetchOlderMessages });
  const threadId = query.data?.id;
  useEffect(() => (threadId ? () => discardOlderMessages(threadId) : undefined), [threadId]);

  const history: MessageHistory = {
    hasFailed: query.data ? olderPage.isError : query.isError,
    loadOlderMessages() {
      if (!query.data) void query.refetch();
      else if (!olderPage.isPending) olderPage.mutate(query.data);
    },
  };
  const isUnavailable = hasErrorCode(query.error, 'not_found');
  return {
    query,
    history,
    thread: query.data ?? (isUnavailable ? undefined : buildThreadFromInbox(memberId)),
  };
}
