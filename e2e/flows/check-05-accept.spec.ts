import { publishListing } from '../../dev/fixtures/listings';
import { createMember } from '../../dev/fixtures/members';
import { createPendingRequest } from '../../dev/fixtures/stays';
import { expect, test } from '../support/test';

test('check 5: the guest sees the address as soon as the host accepts', async ({ openApp }) => {
  const [host, guest] = await Promise.all([createMember('Inês Carvalho'), createMember('Daniel Kim')]);
  const listing = await publishListing(host);
  const request = await createPendingRequest(guest, listing.id);
  const guestPage = await openApp(guest, `/requests/${request.id}`);
  await expect(guestPage.getByText('Pending', { exact: true })).toBeVisible();
  await expect(guestPage.getByText(listing.address)).toBeHidden();

  const hostPage = await openApp(host, '/requests?role=host');
  await hostPage.getByRole('button', { name: /Daniel Kim/ }).click();
  await hostPage.getByRole('button', { name: 'Accept', exact: true }).click();
  await hostPage.getByRole('button', { name: 'Accept request' }).click();

  await expect(hostPage.getByText('You accepted')).toBeVisible();
  await expect(guestPage.getByText('Accepted', { exact: true })).toBeVisible();
  await expect(guestPage.getByText(listing.address)).toBeVisible();
});
