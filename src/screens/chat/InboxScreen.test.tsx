import { fireEvent, screen } from '@testing-library/react-native';

import type { ThreadSummary } from '@/api/generated';
import { outbox } from '@/stores/outbox';
import { apiMock, renderScreen } from '@/testing';
import { buildMessage, buildThreadSummary } from '@/testing/chat-builders';

import { InboxScreen } from './InboxScreen';

function openInbox(overrides: Partial<ThreadSummary> = {}) {
  const thread = buildThreadSummary(overrides);
  apiMock.onGet('/threads').reply(200, { items: [thread], unreadCount: thread.unreadCount });
  return renderScreen(InboxScreen);
}

beforeEach(() => outbox.clearEntries());

test('counts unread messages in the header and in the row', async () => {
  openInbox({ unreadCount: 2 });

  expect(await screen.findByRole('button', { name: /Inês Carvalho, 2 unread/ })).toBeOnTheScreen();
  expect(screen.getByText('2 unread messages')).toBeOnTheScreen();
});

test.each<[string, Partial<ThreadSummary>]>([
  ['You: Message 1', { lastMessage: buildMessage(1, { senderId: 'viewer-id' }) }],
  ['Message removed', { lastMessage: buildMessage(1, { text: '', removed: true }) }],
  ['Stay request', { lastMessageAt: '2027-03-02T12:00:00Z' }],
])('previews the latest activity as "%s"', async (expected, overrides) => {
  openInbox(overrides);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('shows that a message was not sent', async () => {
  await outbox.addEntry({
    threadId: 'thread-id',
    clientId: 'id',
    text: 'Landed!',
    createdAt: '',
    errorCode: 'not_found',
  });

  openInbox();

  expect(await screen.findByText('Not sent: Landed!')).toBeOnTheScreen();
});

test('opens the chat with the row’s member', async () => {
  const { onNavigate } = openInbox();

  fireEvent.press(await screen.findByRole('button', { name: /Inês Carvalho/ }));

  expect(onNavigate).toHaveBeenCalledWith('Chat', { memberId: 'member-id' });
});
