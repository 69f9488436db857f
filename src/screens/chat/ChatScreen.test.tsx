import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import type { ComponentProps } from 'react';

import { queryClient } from '@/api';
import type { Thread } from '@/api/generated';
import { listThreadsInfiniteQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import * as linkedText from '@/components/LinkedText';
import { useSocket } from '@/realtime';
import { getOpenThreadId } from '@/stores/open-thread';
import { outbox } from '@/stores/outbox';
import { apiMock, buildErrorBody, buildMemberSummary, getRequestBodies, renderScreen } from '@/testing';
import { buildMessage, buildThread, buildThreadSummary } from '@/testing/chat-builders';
import { FakeSocket } from '@/testing/fake-socket';
import { buildAck } from '@/testing/outbox-device';

import { ChatScreen } from './ChatScreen';
import { saveDraft } from './drafts';
import { useChatSync } from './use-chat-sync';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'new-client-id' }));

const THREAD_PATH = '/members/member-id/thread';
const READ_MARKER_PATH = '/threads/thread-id/read-marker';
const readMessages = { messages: [buildMessage(1)], readSequence: 1 };

function LiveChatScreen(props: ComponentProps<typeof ChatScreen>) {
  useSocket();
  useChatSync();
  return <ChatScreen {...props} />;
}

async function openChat(thread: Partial<Thread> = {}) {
  const socket = new FakeSocket();
  apiMock.onGet(THREAD_PATH).reply(200, buildThread(thread));
  apiMock.onGet('/threads').reply(200, { items: [], unreadCount: 0 });
  apiMock.onPut(READ_MARKER_PATH).reply(204);
  const result = renderScreen(LiveChatScreen, { params: { memberId: 'member-id' }, adapters: { socket } });
  await screen.findByRole('heading', { name: buildThread(thread).member.name });
  await act(async () => socket.acceptConnection());
  return { ...result, socket };
}

async function sendMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message Inês'), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
}

beforeEach(async () => {
  focusManager.setFocused(true);
  saveDraft('thread-id', '');
  await outbox.clearEntries();
});

test('marks a message as sending, sent and then read', async () => {
  const { socket } = await openChat();

  await sendMessage('Landed!');
  await screen.findByText('Sending');
  await act(async () => socket.emitFrame(buildAck('new-client-id')));
  await screen.findByText(/· Sent$/);
  socket.emitFrame({
    type: 'message:read',
    threadId: 'thread-id',
    readerId: 'member-id',
    sequence: 1,
    readAt: '',
  });

  expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
  expect(screen.getAllByText('Landed!')).toHaveLength(1);
});

test('resends a refused message on Retry', async () => {
  const { socket } = await openChat();
  await sendMessage('Landed!');
  socket.emitFrame({ type: 'error', clientId: 'new-client-id', error: buildErrorBody('not_found') });

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  await screen.findByText('Sending');
  expect(socket.listSentMessages()).toHaveLength(2);
});

test('deletes a refused message after a confirmation', async () => {
  const { socket } = await openChat();
  await sendMessage('Landed!');
  socket.emitFrame({ type: 'error', clientId: 'new-client-id', error: buildErrorBody('not_found') });

  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete message' }));

  expect(await screen.findByText('Say hello to Inês')).toBeOnTheScreen();
});

test('marks an arriving message as read', async () => {
  const { socket } = await openChat();

  socket.emitFrame({ type: 'message:new', message: buildMessage(1) });

  await screen.findByText('Message 1');
  await waitFor(() => expect(getRequestBodies('put', READ_MARKER_PATH)).toEqual([{ sequence: 1 }]));
});

test('marks nothing as read while the app is in the background', async () => {
  focusManager.setFocused(false);

  await openChat({ messages: [buildMessage(1)] });

  expect(getRequestBodies('put', READ_MARKER_PATH)).toEqual([]);
});

test('is the open thread until it closes', async () => {
  const { unmount } = await openChat();
  expect(getOpenThreadId()).toBe('thread-id');

  unmount();

  expect(getOpenThreadId()).toBeUndefined();
});

test('hides the text of a message that an admin removes', async () => {
  const { socket } = await openChat(readMessages);
  apiMock.onGet(THREAD_PATH).networkError();

  socket.emitFrame({ type: 'message:removed', threadId: 'thread-id', id: 'message-1' });

  await screen.findByText('An admin removed this message');
  expect(screen.queryByText('Message 1')).toBeNull();
});

test('typing renders no message again', async () => {
  const renderText = jest.spyOn(linkedText, 'LinkedText');
  await openChat(readMessages);
  await screen.findByText('Message 1');
  expect(renderText).toHaveBeenCalled();
  renderText.mockClear();

  fireEvent.changeText(screen.getByLabelText('Message Inês'), 'On my');

  expect(renderText).not.toHaveBeenCalled();
});

test('keeps a draft after the screen closes', async () => {
  const { unmount } = await openChat();
  fireEvent.changeText(screen.getByLabelText('Message Inês'), 'On my');
  unmount();

  await openChat();

  expect(screen.getByLabelText('Message Inês')).toHaveDisplayValue('On my');
});

test('copies a message after a long press', async () => {
  await openChat(readMessages);

  fireEvent(await screen.findByText('Message 1'), 'longPress');
  fireEvent.press(await screen.findByRole('button', { name: 'Copy' }));

  await screen.findByText('Copied');
  expect(setStringAsync).toHaveBeenCalledWith('Message 1');
});

test('reports a message without a long press', async () => {
  const { onNavigate } = await openChat(readMessages);

  fireEvent.press(await screen.findByText('Message 1'));
  fireEvent.press(screen.getByRole('button', { name: 'Message options' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Report message' }));

  expect(onNavigate).toHaveBeenCalledWith('Report', { targetType: 'message', targetId: 'message-1' });
});

test('a deleted member’s thread has no composer', async () => {
  const member = buildMemberSummary({ name: 'Deleted member', deleted: true });

  await openChat({ ...readMessages, member, readOnlyReason: 'member_deleted' });

  expect(screen.getByText(/deleted their account/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});

test('queues a message offline in a thread that only the inbox has cached', async () => {
  onlineManager.setOnline(false);
  apiMock.onGet().networkError();
  const page = { items: [buildThreadSummary()], unreadCount: 0 };
  queryClient.setQueryData(listThreadsInfiniteQueryKey(), { pages: [page], pageParams: [{}] });
  renderScreen(ChatScreen, { params: { memberId: 'member-id' } });
  await screen.findByText('Message 1');

  await sendMessage('Landed!');

  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
});
