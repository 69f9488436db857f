import { publishListing } from '../../dev/fixtures/listings';
import { getApiUrl } from '../../dev/fixtures/api';
import { createMember, generateEmail, signIn } from '../../dev/fixtures/members';
import { enterEmailedCode, signInWithEmail, signOut } from '../support/sign-in';
import { expect, test } from '../support/test';

function readDeviceStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** Cuts the page off from the API only, because a reload still has to fetch the app's bundle. */
function disconnectApi(page) {
  return page.route(`${getApiUrl()}/**`, (route) => route.abort('internetdisconnected'));
}

test('a cold start without a network shows cached listings under the offline banner', async ({ openApp }) => {
  await publishListing(await createMember('Hanna Cache'), { title: 'Cached canal room' });
  const page = await openApp(await createMember('Otto Offline'), '/explore');
  await expect.poll(() => readDeviceStorage(page)).toContain('Cached canal room');
  await disconnectApi(page);

  await page.reload();

  await expect(page.getByText('Cached canal room')).toBeVisible();
  await expect(page.getByText(/offline/i)).toBeVisible();
});

test('signing out offline leaves nothing about the member on the device', async ({ openApp }) => {
  const member = await createMember('Selma Shared');
  const page = await openApp(member);
  await expect.poll(() => readDeviceStorage(page)).toContain(member.id);
  await disconnectApi(page);

  await signOut(page);

  await expect.poll(() => readDeviceStorage(page)).not.toContain(member.id);
});

test('signing out other devices returns them to sign-in', async ({ openApp }) => {
  const member = await createMember('Tove Twophones');
  const lostPhone = await openApp(member);
  await lostPhone.getByRole('tab', { name: 'Explore' }).waitFor();
  const phone = await openApp(await signIn(member.email), '/security');

  await phone.getByRole('button', { name: 'Sign out all other devices' }).click();
  await phone.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(lostPhone.getByRole('button', { name: 'Continue with email' })).toBeVisible();
});

test('a member changes their email with a code sent to the new address', async ({ openApp }) => {
  const newEmail = generateEmail();
  const page = await openApp(await createMember('Mira Moved'), '/security');

  await page.getByRole('button', { name: 'Change email' }).click();
  await page.getByLabel('New email').fill(newEmail);
  await page.getByRole('button', { name: 'Send code' }).click();
  await enterEmailedCode(page, newEmail);

  await expect(page.getByRole('button', { name: `Change email, ${newEmail}` })).toBeVisible();
});

test('a link that was opened while signed out opens after sign-in', async ({ openApp }) => {
  const member = await createMember('Lena Later');
  const listing = await publishListing(await createMember('Hugo Host'), { title: 'Linked loft' });
  const page = await openApp(null, `/listings/${listing.id}`);

  await signInWithEmail(page, member.email);

  await expect(page).toHaveURL(`/listings/${listing.id}`);
  await expect(page.getByRole('heading', { name: 'Linked loft' })).toBeVisible();
});

test('Back from a deep link leads to the tabs', async ({ openApp }) => {
  const page = await openApp(await createMember('Lina Linked'), '/security');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();
});
