import { sendMessage } from '../../dev/fixtures/chat';
import { publishListing } from '../../dev/fixtures/listings';
import { createMember } from '../../dev/fixtures/members';
import { acceptRequest, createPendingRequest } from '../../dev/fixtures/stays';
import { openAppWithPush } from '../support/push';
import { signInWithEmail, signOut } from '../support/sign-in';
import { expect, test } from '../support/test';

async function createRequestBetweenNewMembers() {
  const [host, guest] = await Promise.all([createMember('Inês Carvalho'), createMember('Daniel Kim')]);
  const listing = await publishListing(host);
  return { host, guest, listing, request: await createPendingRequest(guest, listing.id) };
}

test('check 5: the guest gets a push that opens the accepted stay', async ({ openApp }) => {
  const { host, guest, listing, request } = await createRequestBetweenNewMembers();
  const page = await openAppWithPush(openApp, guest, '/me');

  await acceptRequest(host, request.id);
  await page.getByRole('button', { name: 'Push: Inês Carvalho accepted your request' }).click();

  await expect(page.getByText(listing.address)).toBeVisible();
});

test('opening a request from the bell marks its notification read', async ({ openApp }) => {
  const { host } = await createRequestBetweenNewMembers();
  const page = await openApp(host, '/me');
  await page.getByRole('button', { name: 'Notifications, 1 new' }).click();

  await page.getByRole('button', { name: /Daniel Kim would like to stay with you/ }).click();
  await page.getByRole('button', { name: 'Accept', exact: true }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Nothing new')).toBeVisible();
});

test('the Inbox badge updates live without notification permission', async ({ openApp }) => {
  const [recipient, sender] = await Promise.all([createMember('Priya Shah'), createMember('Tom Visser')]);
  const page = await openApp(recipient, '/me');
  await page.getByRole('tab', { name: 'Inbox', exact: true }).waitFor();

  await sendMessage(sender, recipient, 'Hello');

  await expect(page.getByRole('tab', { name: /Inbox, 1/ })).toBeVisible();
});

test('a shared device gets nothing for the member who signed out', async ({ openApp }) => {
  const [previous, current, sender] = await Promise.all(
    ['Ada Before', 'Ben After', 'Cy Sender'].map((name) => createMember(name)),
  );
  const page = await openAppWithPush(openApp, previous, '/me');
  const receivedBodies = [];
  page.on('response', async (response) => {
    if (response.url().includes('/dev/pushes')) receivedBodies.push(await response.text().catch(() => ''));
  });
  await signOut(page);
  await Promise.all([page.waitForResponse('**/me/push-token'), signInWithEmail(page, current.email)]);

  await sendMessage(sender, previous, 'For Ada');
  await sendMessage(sender, current, 'For Ben');

  await expect(page.getByText('For Ben')).toBeVisible();
  expect(receivedBodies.join()).not.toContain('For Ada');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(previous.email);
});
