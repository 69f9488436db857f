import type { Page } from '@playwright/test';

import { cancelStayRequest } from '@/api/generated';

import { getApiUrl } from '../../dev/fixtures/api';
import { publishListing } from '../../dev/fixtures/listings';
import { createMember } from '../../dev/fixtures/members';
import { createAcceptedStay } from '../../dev/fixtures/stays';
import { expect, test } from '../support/test';

const ADDRESS = 'Rua do Arco 18';

async function createStay() {
  const [host, guest] = await Promise.all([createMember('Inês Carvalho'), createMember('Daniel Kim')]);
  const listing = await publishListing(host, {
    address: ADDRESS,
    arrivalInstructions: 'Ring the top bell.',
    checkInTime: '15:00',
  });
  return { host, guest, stay: await createAcceptedStay(host, guest, listing.id) };
}

/** The preview keeps both stores in localStorage. The keys of secure storage start with `secure:`. */
function findStorageKeys(page: Page, text: string) {
  return page.evaluate(
    (searchText) =>
      Object.keys(localStorage).filter((key) => localStorage.getItem(key)?.includes(searchText)),
    text,
  );
}

test('arrival details are readable after a cold start without the server', async ({ openApp }) => {
  const { guest, stay } = await createStay();
  const page = await openApp(guest, '/me');
  await expect.poll(() => findStorageKeys(page, '"timeline"')).toEqual(['porchlight.queryCache']);
  await page.route(`${getApiUrl()}/**`, (route) => route.abort('internetdisconnected'));

  await page.goto(`/requests/${stay.id}`);

  await expect(page.getByText(ADDRESS)).toBeVisible();
  await expect(page.getByText('Check in from 15:00')).toBeVisible();
  await expect(page.getByText('Ring the top bell.')).toBeVisible();
});

test('the address is in secure storage only, until the host cancels', async ({ openApp }) => {
  const { host, guest, stay } = await createStay();
  const page = await openApp(guest, '/me');
  await expect.poll(() => findStorageKeys(page, '"timeline"')).toEqual(['porchlight.queryCache']);
  expect(await findStorageKeys(page, ADDRESS)).toEqual(['secure:exactLocations.0']);

  await cancelStayRequest({ client: host.client, path: { requestId: stay.id }, body: {} });

  await expect.poll(() => findStorageKeys(page, ADDRESS)).toEqual([]);
});

test('a guest adds the stay to their calendar', async ({ openApp }) => {
  const { guest, stay } = await createStay();
  const page = await openApp(guest, `/requests/${stay.id}`);
  await page.getByText(ADDRESS).waitFor();
  const loggedEvent = page.waitForEvent('console', (message) => message.text().startsWith('Calendar event'));

  await page.getByRole('button', { name: 'Add to calendar' }).click();

  expect((await loggedEvent).text()).toContain(`"firstDate":"${stay.checkIn}","lastDate":"${stay.checkOut}"`);
  await expect(page.getByText('Added to your calendar.')).toBeVisible();
});
