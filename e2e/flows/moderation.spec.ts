import { publishListing } from '../../dev/fixtures/listings';
import { createAdmin, createMember } from '../../dev/fixtures/members';
import { createAcceptedStay } from '../../dev/fixtures/stays';
import { expect, test } from '../support/test';

test('an admin removes a listing that a member has reported', async ({ openApp }) => {
  const listing = await publishListing(await createMember('Rex Halloran'), {
    title: 'Penthouse at 90 a night',
  });
  const reporterPage = await openApp(await createMember('Petra Novak'), `/listings/${listing.id}`);
  const adminPage = await openApp(await createAdmin('Odile Marchand'), '/admin?section=reports');

  await reporterPage.getByRole('button', { name: 'Listing options' }).click();
  await reporterPage.getByRole('button', { name: 'Report listing' }).click();
  await reporterPage.getByRole('radio', { name: 'Asking for payment' }).click();
  await reporterPage.getByRole('button', { name: 'Send report' }).click();
  await reporterPage.getByRole('button', { name: 'Done' }).click();
  const card = adminPage.getByTestId(`report-${listing.id}`);
  await expect(card).toContainText('Penthouse at 90 a night');
  await card.getByRole('button', { name: 'Remove' }).click();
  await adminPage.getByRole('button', { name: 'Remove listing' }).click();

  await expect(card).toBeHidden();
  await reporterPage.goto(`/listings/${listing.id}`);
  await expect(reporterPage.getByRole('heading', { name: /no longer/i })).toBeVisible();
});

test('a block names the stay that it cancels, then cancels it', async ({ openApp }) => {
  const [host, guest] = [await createMember('Bruno Tessier'), await createMember('Greta Lund')];
  const listing = await publishListing(host, { title: 'Boathouse on the Tagus' });
  const stay = await createAcceptedStay(host, guest, listing.id);
  const page = await openApp(guest, `/members/${host.id}`);

  await page.getByRole('button', { name: 'Profile options' }).click();
  await page.getByRole('button', { name: 'Block member' }).click();
  await expect(page.getByText('1 stay will be cancelled')).toBeVisible();
  await page.getByRole('button', { name: 'Block Bruno' }).click();

  await expect(page.getByText('Bruno is blocked')).toBeVisible();
  await page.goto(`/requests/${stay.id}`);
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
});

test('a suspension signs the member’s open app out', async ({ openApp }) => {
  const memberPage = await openApp(await createMember('Silas Quarrington'), '/me');
  const adminPage = await openApp(await createAdmin('Odile Marchand'), '/admin?section=members');
  await expect(memberPage.getByText('Silas Quarrington')).toBeVisible();

  await adminPage.getByLabel('Name or email address').fill('quarrington');
  await adminPage.getByRole('button', { name: 'Silas Quarrington' }).click();
  await adminPage.getByRole('button', { name: 'Suspend', exact: true }).click();
  await adminPage.getByLabel('Reason').fill('Threatened a guest.');
  await adminPage.getByRole('button', { name: 'Suspend Silas' }).click();

  await expect(memberPage.getByRole('button', { name: 'Continue with email' })).toBeVisible();
});
