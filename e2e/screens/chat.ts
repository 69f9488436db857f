import type { Page } from '@playwright/test';

import { createHttpClient } from '../../dev/fixtures/api';
import { defineScreens } from '../support/screens';

function getChatPath(handle: string) {
  return async () => {
    const { data: members } = await createHttpClient().get('/dev/members');
    return `/chat/${members.find(({ email }) => email === `${handle}@example.org`).id}`;
  };
}

/** Opens an inbox row without marking the seed's unread messages as read. */
async function openUnreadThread(page: Page) {
  await page.route('**/read-marker', (route) =>
    route.fulfill({ status: 204, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await page.getByRole('button', { name: /^Inês Carvalho/ }).click();
}

async function typeAndSend(page: Page, text: string) {
  await page.getByRole('textbox', { name: /^Message / }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

defineScreens('chat', [
  { name: 'inbox', member: 'amara', path: '/inbox', states: ['loading', 'error', 'offline'] },
  { name: 'inbox-empty', member: 'noah', path: '/inbox' },
  { name: 'chat-upcoming-stay', member: 'amara', path: '/inbox', prepare: openUnreadThread },
  { name: 'chat', member: 'amara', path: getChatPath('thandi'), states: ['loading', 'error', 'unavailable'] },
  { name: 'chat-empty', member: 'noah', path: getChatPath('ines') },
  {
    name: 'chat-pending',
    member: 'amara',
    path: getChatPath('mateo'),
    async prepare(page) {
      await page.context().setOffline(true);
      await typeAndSend(page, 'Shall I bring a picnic?');
    },
  },
  {
    name: 'chat-failed',
    member: 'amara',
    path: getChatPath('femke'),
    async prepare(page) {
      await page.routeWebSocket('**/socket', (socket) =>
        socket.onMessage((frame) => {
          const { clientId } = JSON.parse(String(frame));
          socket.send(
            JSON.stringify(
              clientId ? { type: 'error', clientId, error: { code: 'not_found' } } : { type: 'ready' },
            ),
          );
        }),
      );
      await page.reload();
      await typeAndSend(page, 'Here are this year’s numbers.');
      await page.getByText('Not sent', { exact: true }).waitFor();
    },
  },
  {
    name: 'chat-read-only',
    member: 'amara',
    path: getChatPath('femke'),
    async prepare(page) {
      await page.route('**/thread', async (route) => {
        const response = await route.fetch();
        const thread = await response.json();
        const member = { id: thread.member.id, name: 'Deleted member', deleted: true };
        await route.fulfill({ response, json: { ...thread, member, readOnlyReason: 'member_deleted' } });
      });
      await page.reload();
      await page.getByText(/deleted their account/).waitFor();
    },
  },
  {
    name: 'chat-menu',
    member: 'amara',
    path: getChatPath('femke'),
    prepare: (page) => page.getByRole('button', { name: 'More options' }).click(),
  },
  {
    name: 'message-options',
    member: 'amara',
    path: getChatPath('femke'),
    prepare: (page) => page.getByText(/borehole/).click({ delay: 800 }),
  },
]);
