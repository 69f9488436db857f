import type { Page } from '@playwright/test';
import dayjs from 'dayjs';

import type { ListingInput } from '@/api/generated';

import { findPlace, publishListing } from '../../dev/fixtures/listings';
import { createMember } from '../../dev/fixtures/members';
import { expect, test } from '../support/test';

async function publishInTown(town: string, listings: Partial<ListingInput>[]) {
  const host = await createMember('Sigrún Host');
  const place = await findPlace(host, town);
  for (const listing of listings) {
    await publishListing(host, { placeId: place.id, lat: place.lat, lng: place.lng, ...listing });
  }
  return place;
}

async function selectCity(page: Page, text: string, label: string) {
  await page.getByRole('button', { name: 'Anywhere' }).click();
  await page.getByRole('searchbox', { name: 'Search cities and towns' }).fill(text);
  await page.getByRole('button', { name: label, exact: true }).click();
}

test('a search by city, dates and guests carries through to the request form', async ({ openApp }) => {
  const place = await publishInTown('Reykjavík', [
    { title: 'Harbour loft for four', capacity: 4 },
    { title: 'Harbour couch for one', capacity: 1 },
  ]);
  const nextMonth = dayjs().add(1, 'month').format('YYYY-MM');
  const page = await openApp(await createMember('Elif Guest'), '/explore');

  await selectCity(page, 'reykjav', place.label);
  await page.getByRole('button', { name: 'Any dates' }).click();
  await page.getByRole('button', { name: 'Next month' }).click();
  await page.getByTestId(`day-${nextMonth}-12`).click();
  await page.getByTestId(`day-${nextMonth}-15`).click();
  await page.getByRole('button', { name: 'Show stays' }).click();
  await page.getByRole('button', { name: '1 guest' }).click();
  await page.getByRole('button', { name: 'Increase guests' }).click();
  await page.getByRole('button', { name: 'Show stays' }).click();

  await expect(page.getByRole('button', { name: /Sleeps/ })).toHaveText([/Harbour loft for four/]);
  await page.getByRole('button', { name: 'Harbour loft for four' }).click();
  await page.getByRole('button', { name: 'Request stay' }).click();
  await expect(page).toHaveURL(
    new RegExp(`request\\?checkIn=${nextMonth}-12&checkOut=${nextMonth}-15&guests=2`),
  );
});

test('a marker of stacked pins opens each of its listings', async ({ openApp }) => {
  const place = await publishInTown('Tromsø', [
    { title: 'Upstairs cabin room' },
    { title: 'Downstairs cabin room' },
  ]);
  const page = await openApp(await createMember('Elif Guest'), '/explore');

  await selectCity(page, 'tromso', place.label);
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('button', { name: '2 stays' }).click();

  await expect(page.getByRole('button', { name: 'Downstairs cabin room' })).toBeVisible();
  await page.getByRole('button', { name: 'Upstairs cabin room' }).click();
  await expect(page.getByRole('heading', { name: 'Upstairs cabin room' })).toBeVisible();
});

test('the map centres on the device and shows both sides of the antimeridian', async ({ openApp }) => {
  await publishInTown('Labasa', [
    { title: 'Bure west of the line', lat: -16.8, lng: 179.9 },
    { title: 'Bure east of the line', lat: -16.8, lng: -179.9 },
  ]);
  const page = await openApp(await createMember('Elif Guest'), '/explore', {
    permissions: ['geolocation'],
    geolocation: { latitude: -16.8, longitude: 179.99 },
  });

  await page.getByRole('tab', { name: 'Map' }).click();

  await expect(page.getByRole('button', { name: 'Bure west of the line', exact: true })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Bure east of the line', exact: true })).toBeInViewport();
});
