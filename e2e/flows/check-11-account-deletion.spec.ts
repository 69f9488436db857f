import type { Page } from '@playwright/test';

import { sendMessage } from '../../dev/fixtures/chat';
import { publishListing } from '../../dev/fixtures/listings';
import { createApplicant, createMember } from '../../dev/fixtures/members';
import { createAcceptedStay } from '../../dev/fixtures/stays';
import { expect, test } from '../support/test';

async function confirmDeletion(page: Page) {
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Continue with email' }).waitFor();
}

test('check 11: a host’s deletion cancels the stay and anonymizes the messages', async ({ openApp }) => {
  const [host, guest] = await Promise.all([createMember('Lena Leaving'), createMember('Gus Guest')]);
  const listing = await publishListing(host);
  await createAcceptedStay(host, guest, listing.id);
  await sendMessage(host, guest, 'See you in March.');
  const hostPage = await openApp(host, '/delete-account');
  await expect(hostPage.getByText('1 stay will be cancelled')).toBeVisible();

  await confirmDeletion(hostPage);

  const page = await openApp(guest, `/listings/${listing.id}`);
  await expect(page.getByText(/no longer/i).first()).toBeVisible();
  await page.goto('/notifications');
  await page.getByRole('button', { name: /cancelled/i }).click();
  await expect(page.getByText('Cancelled', { exact: true }).first()).toBeVisible();
  await page.goto(`/chat/${host.id}`);
  await expect(page.getByText('See you in March.')).toBeVisible();
  await expect(page.getByText('Deleted member', { exact: true })).toBeVisible();
});

test('an applicant deletes their account from the Pending screen', async ({ openApp }) => {
  const page = await openApp(await createApplicant('Pia Pending'));
  await page.getByRole('button', { name: 'Delete account' }).click();

  await confirmDeletion(page);

  await expect(page.getByText('Your account is deleted')).toBeVisible();
});
