import dayjs from 'dayjs';

import { publishListing } from '../../dev/fixtures/listings';
import { createMember } from '../../dev/fixtures/members';
import { createAcceptedStay } from '../../dev/fixtures/stays';
import { expect, test } from '../support/test';

const nextApril = `${dayjs().year() + 1}-04`;

async function createAprilListing() {
  const [host, guest] = await Promise.all([createMember('Inês Carvalho'), createMember('Daniel Kim')]);
  const listing = await publishListing(host, {
    availability: [{ kind: 'open', start: `${nextApril}-01`, end: `${nextApril}-30` }],
  });
  return { host, guest, listing };
}

test('dates requested in Berlin read the same in Los Angeles', async ({ openApp }) => {
  const { host, guest, listing } = await createAprilListing();
  const guestPage = await openApp(guest, `/listings/${listing.id}/request`, { timezoneId: 'Europe/Berlin' });
  const expectedDates = /15–17 Apr \d{4} · 2 nights/;

  await guestPage.getByTestId(`day-${nextApril}-15`).click();
  await guestPage.getByTestId(`day-${nextApril}-17`).click();
  await guestPage.getByLabel('Message to Inês').fill('I would love to stay for two nights.');
  await guestPage.getByRole('button', { name: 'Send request' }).click();

  await expect(guestPage.getByText(expectedDates)).toBeVisible();
  const hostPage = await openApp(host, '/requests?role=host', { timezoneId: 'America/Los_Angeles' });
  await expect(hostPage.getByText(expectedDates)).toBeVisible();
});

test('a guest suggests new dates and the host accepts them', async ({ openApp }) => {
  const { host, guest, listing } = await createAprilListing();
  const stay = await createAcceptedStay(host, guest, listing.id, {
    checkIn: `${nextApril}-15`,
    checkOut: `${nextApril}-17`,
  });
  const guestPage = await openApp(guest, `/requests/${stay.id}`);

  await guestPage.getByRole('button', { name: 'More options' }).click();
  await guestPage.getByText('Change dates').click();
  await guestPage.getByTestId(`day-${nextApril}-16`).click();
  await guestPage.getByTestId(`day-${nextApril}-19`).click();
  await guestPage.getByRole('button', { name: 'Suggest dates' }).click();
  await expect(guestPage.getByText(/15–17 Apr \d{4} · 2 nights · 1\sguest/)).toBeVisible();

  const hostPage = await openApp(host, `/requests/${stay.id}`);
  await hostPage.getByRole('button', { name: 'Accept dates' }).click();
  await hostPage.getByRole('button', { name: 'Change dates' }).click();

  await expect(guestPage.getByText(/16–19 Apr \d{4} · 3 nights · 1\sguest/)).toBeVisible();
  await expect(guestPage.getByRole('list', { name: 'Timeline' })).toContainText(
    /You suggested 16–19 Apr.*Inês agreed to 16–19 Apr/,
  );
});
