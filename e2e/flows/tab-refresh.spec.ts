import type { Page } from '@playwright/test';
import dayjs from 'dayjs';

import { publishListing } from '../../dev/fixtures/listings';
import { createMember } from '../../dev/fixtures/members';
import { expect, test } from '../support/test';

/** Leaves the tab, and returns to it once its data is stale. */
async function revisitTab(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await page.clock.setSystemTime(dayjs().add(1, 'minute').toDate());
  await page.getByRole('tab', { name }).click();
}

test('returning to Explore shows a listing that was published meanwhile', async ({ openApp }) => {
  const host = await createMember('Hanna Lehto');
  await publishListing(host, { title: 'Earlier guest room' });
  const page = await openApp(await createMember('Gil Santos'), '/explore');
  await page.getByText('Earlier guest room').waitFor();
  await publishListing(host, { title: 'Later guest room' });

  await revisitTab(page, 'Explore');

  await expect(page.getByText('Later guest room')).toBeVisible();
});

test('returning to Fellows shows a member who was approved meanwhile', async ({ openApp }) => {
  const page = await openApp(await createMember('Aaro Earlier'), '/fellows');
  await page.getByText('Aaro Earlier').waitFor();
  await createMember('Aaro Later');

  await revisitTab(page, 'Fellows');

  await expect(page.getByText('Aaro Later')).toBeVisible();
});
