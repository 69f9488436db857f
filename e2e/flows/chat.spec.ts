import type { Page } from '@playwright/test';

import { deleteCurrentSession } from '@/api/generated';

import { sendMessage } from '../../dev/fixtures/chat';
import { publishListing } from '../../dev/fixtures/listings';
import { createMember } from '../../dev/fixtures/members';
import { acceptRequest, createPendingRequest } from '../../dev/fixtures/stays';
import { routeContentRequests } from '../support/network';
import { expect, test } from '../support/test';

function createPair() {
  return Promise.all([createMember('Sara Haddad'), createMember('Inês Carvalho')]);
}

async function typeAndSend(page: Page, text: string) {
  await page.getByRole('textbox', { name: /^Message / }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

function readDeviceStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('check 8: a message sent offline is pending, then sent and received', async ({ openApp }) => {
  const [sara, ines] = await createPair();
  const inesPage = await openApp(ines, '/inbox');
  const saraPage = await openApp(sara, `/chat/${ines.id}`);
  await expect(saraPage.getByText('Say hello to Inês')).toBeVisible();

  await saraPage.context().setOffline(true);
  await typeAndSend(saraPage, 'Landed! On my way now.');
  await expect(saraPage.getByText('Waiting to send')).toBeVisible();
  await expect(inesPage.getByText('No messages yet')).toBeVisible();
  await saraPage.context().setOffline(false);

  await expect(saraPage.getByText(/· Sent$/)).toBeVisible();
  await expect(inesPage.getByRole('button', { name: /Sara Haddad, 1 unread.*On my way now/ })).toBeVisible();
});

test('a lost ack and a restart leave one message on each side', async ({ openApp }) => {
  const [sara, ines] = await createPair();
  let dropsAnswers = true;
  const saraPage = await openApp(sara, `/chat/${ines.id}`, {
    beforeLoad: (page) =>
      page.routeWebSocket('**/socket', (socket) =>
        socket.connectToServer().onMessage((frame) => {
          if (!dropsAnswers || !String(frame).includes('"message:')) socket.send(frame);
        }),
      ),
  });
  const inesPage = await openApp(ines, `/chat/${sara.id}`);
  await typeAndSend(saraPage, 'Landed!');
  await expect(inesPage.getByTestId('messages').getByText('Landed!')).toBeVisible();
  await expect(saraPage.getByText('Sending')).toBeVisible();

  dropsAnswers = false;
  await saraPage.reload();
  await typeAndSend(saraPage, 'On my way.');

  for (const page of [inesPage, saraPage]) {
    await expect(page.getByTestId('messages').getByText('On my way.')).toBeVisible();
    await expect(page.getByTestId('messages').getByText('Landed!')).toHaveCount(1);
  }
});

test('opening a thread clears its unread count and shows Read to the sender', async ({ openApp }) => {
  const [sara, ines] = await createPair();
  await sendMessage(sara, ines, 'Landed!');
  const saraPage = await openApp(sara, `/chat/${ines.id}`);
  await expect(saraPage.getByText(/· Sent$/)).toBeVisible();
  const inesPage = await openApp(ines, '/inbox');

  await inesPage.getByRole('button', { name: /Sara Haddad, 1 unread/ }).click();

  await expect(saraPage.getByText(/· Read$/)).toBeVisible();
  await inesPage.getByRole('button', { name: 'Back' }).click();
  await expect(inesPage.getByText('Your conversations')).toBeVisible();
});

test('a message that arrived while offline appears after reconnecting', async ({ openApp }) => {
  const [sara, ines] = await createPair();
  const page = await openApp(sara, `/chat/${ines.id}`);
  await expect(page.getByText('Say hello to Inês')).toBeVisible();

  await page.context().setOffline(true);
  await sendMessage(ines, sara, 'The key is at the café.');
  await page.context().setOffline(false);

  await expect(page.getByTestId('messages').getByText('The key is at the café.')).toBeVisible();
});

test('a thread that was never opened is readable after a restart without the server', async ({ openApp }) => {
  const [sara, ines] = await createPair();
  const page = await openApp(sara, '/me');
  await sendMessage(ines, sara, 'The key is at the café.');
  await sendMessage(ines, sara, 'See you soon.');
  await expect.poll(() => readDeviceStorage(page)).toMatch(/at the café.*See you soon/);

  await routeContentRequests(page, (route) => route.abort());
  await page.goto(`/chat/${ines.id}`);

  await expect(page.getByText('The key is at the café.')).toBeVisible();
});

test('scrolling back loads older messages', async ({ openApp }) => {
  const [sara, ines] = await createPair();
  for (let number = 1; number <= 35; number += 1) await sendMessage(ines, sara, `Note ${number}.`);
  const page = await openApp(sara, `/chat/${ines.id}`);
  const messages = page.getByTestId('messages');
  await expect(messages.getByText('Note 35.')).toBeInViewport();

  await messages.hover();

  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(messages.getByText('Note 1.')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('a request’s card changes as soon as the host accepts', async ({ openApp }) => {
  const [guest, host] = await createPair();
  const request = await createPendingRequest(guest, (await publishListing(host)).id);
  const page = await openApp(guest, `/chat/${host.id}`);
  await expect(page.getByRole('button', { name: /2 nights/ })).toBeVisible();

  await acceptRequest(host, request.id);

  await expect(page.getByRole('button', { name: /2 nights.*Accepted/ })).toBeVisible();
});

test('a revoked session signs the device out and removes its messages and drafts', async ({ openApp }) => {
  const [sara, ines] = await createPair();
  await sendMessage(ines, sara, 'The door code is private.');
  const page = await openApp(sara, `/chat/${ines.id}`);
  await page.getByRole('textbox', { name: 'Message Inês' }).fill('My draft is private.');
  await expect.poll(() => readDeviceStorage(page)).toContain('The door code');

  await deleteCurrentSession({ client: sara.client });

  await expect(page.getByTestId('messages')).toBeHidden();
  await expect.poll(() => readDeviceStorage(page)).not.toMatch(/is private|sessionToken/);
});

test('sign-out warns about an unsent message', async ({ openApp }) => {
  const [sara, ines] = await createPair();
  const page = await openApp(sara, `/chat/${ines.id}`);
  await expect(page.getByText('Say hello to Inês')).toBeVisible();
  await page.context().setOffline(true);
  await typeAndSend(page, 'Landed!');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: /^Me/ }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText(/lose 1 unsent message/)).toBeVisible();
});
