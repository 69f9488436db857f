import { queryClient } from '@/api';
import { apiMock } from '@/testing/api-mock';
import { buildMessage, buildThread } from '@/testing/chat-builders';

import { addMessage, fetchOlderMessages, getCachedThread, getThreadQueryOptions } from './thread-cache';

const THREAD_PATH = '/members/member-id/thread';

function buildMessages(...sequences: number[]) {
  return sequences.map((sequence) => buildMessage(sequence));
}

function fetchThreadWith(...sequences: number[]) {
  apiMock.onGet(THREAD_PATH).reply(200, buildThread({ messages: buildMessages(...sequences) }));
  return queryClient.fetchQuery(getThreadQueryOptions('member-id'));
}

function getCachedSequences() {
  return getCachedThread('member-id')?.messages.map((message) => message.sequence);
}

test('adds a repeated message once', async () => {
  await fetchThreadWith(1);

  addMessage(buildMessage(2));
  addMessage(buildMessage(2));

  expect(getCachedSequences()).toEqual([1, 2]);
});

test('does not add a message that would leave a gap', async () => {
  await fetchThreadWith(1);

  addMessage(buildMessage(3));

  expect(getCachedSequences()).toEqual([1]);
});

test('keeps a message that arrives during a refetch', async () => {
  await fetchThreadWith(1);

  const refetch = fetchThreadWith(1);
  addMessage(buildMessage(2));
  await refetch;

  expect(getCachedSequences()).toEqual([1, 2]);
});

test('fetches the messages that a refetch skipped', async () => {
  await fetchThreadWith(1);
  apiMock
    .onGet('/threads/thread-id/messages?afterSequence=1&limit=2')
    .reply(200, { items: buildMessages(2, 3) });

  await fetchThreadWith(4, 5);

  expect(getCachedSequences()).toEqual([1, 2, 3, 4, 5]);
});

test('drops the older messages when a refetch skipped more than a page', async () => {
  await fetchThreadWith(1);

  await fetchThreadWith(100, 101);

  expect(getCachedSequences()).toEqual([100, 101]);
});

test('puts a history page before the cached messages', async () => {
  const thread = await fetchThreadWith(3);
  apiMock.onGet(/beforeSequence=3/).reply(200, { items: buildMessages(1, 2) });

  await fetchOlderMessages(thread);

  expect(getCachedSequences()).toEqual([1, 2, 3]);
});
