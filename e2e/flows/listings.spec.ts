import type { Page } from '@playwright/test';
import dayjs from 'dayjs';

import { getListing, getOwnListing, getStayRequest, listOwnListings } from '@/api/generated';

import { publishListing, uploadPhoto } from '../../dev/fixtures/listings';
import { createMember, type MemberSession } from '../../dev/fixtures/members';
import { createAcceptedStay } from '../../dev/fixtures/stays';
import { pickPhotos } from '../support/photos';
import { expect, test } from '../support/test';

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function selectTown(page: Page, name: string) {
  await page.getByRole('searchbox', { name: 'Search cities and towns' }).fill(name);
  await page
    .getByRole('button', { name: new RegExp(`^${name}, `) })
    .first()
    .click();
}

function getNextMonthDate(day: number) {
  return dayjs().add(1, 'month').date(day).format('YYYY-MM-DD');
}

async function getOnlyListing({ client }: MemberSession) {
  const { data: page } = await listOwnListings({ client });
  const { data } = await getOwnListing({ client, path: { listingId: page.items[0].id } });
  return data;
}

test('check 3: a published listing appears in the list and at its approximate point on the map', async ({
  openApp,
}) => {
  const host = await createMember('Maja Novak');
  const editor = await openApp(host, '/my-listings');

  await clickButton(editor, 'List your home');
  await pickPhotos(editor, ['bedroom-1', 'kitchen-1']);
  await editor.getByLabel('Title').fill('Attic by the dragon bridge');
  await clickButton(editor, 'Next');
  await editor.getByLabel('Description').fill('A bright attic above the river.');
  await editor.getByLabel('House rules').fill('Shoes off indoors.');
  await clickButton(editor, 'Next');
  await clickButton(editor, /^City or town/);
  await selectTown(editor, 'Ljubljana');
  await editor.getByRole('group', { name: /^Map/ }).click({ position: { x: 120, y: 180 } });
  await editor.getByLabel('Street address').fill('Resljeva cesta 2');
  await clickButton(editor, 'Next');
  await clickButton(editor, 'Next month');
  await editor.getByTestId(`day-${getNextMonthDate(10)}`).click();
  await editor.getByTestId(`day-${getNextMonthDate(20)}`).click();
  await clickButton(editor, 'Publish');
  await expect(editor.getByText('Published', { exact: true })).toBeVisible();

  const guest = await createMember('Owen Price');
  const explore = await openApp(guest, '/explore');
  await clickButton(explore, /Anywhere/);
  await selectTown(explore, 'Ljubljana');
  await expect(explore.getByText('Attic by the dragon bridge')).toBeVisible();
  const markersResponse = explore.waitForResponse(
    async (response) =>
      response.url().includes('/map/markers') && (await response.text()).includes('dragon bridge'),
  );
  await explore.getByRole('tab', { name: 'Map' }).click();
  await expect(
    explore.getByRole('button', { name: 'Attic by the dragon bridge', exact: true }),
  ).toBeVisible();

  const listing = await getOnlyListing(host);
  const { data: detail } = await getListing({ client: guest.client, path: { listingId: listing.id } });
  expect(detail.photoKeys).toHaveLength(2);
  expect(await (await markersResponse).json()).toMatchObject([
    { lat: detail.approxLat, lng: detail.approxLng },
  ]);
  expect([detail.approxLat, detail.approxLng]).not.toEqual([listing.lat, listing.lng]);
});

test('dragging a photo to the first position makes it the cover', async ({ openApp }) => {
  const host = await createMember('Lena Fischer');
  const photoKeys = [await uploadPhoto(host), await uploadPhoto(host)];
  const { id } = await publishListing(host, { title: 'Room with two photos', photoKeys });
  const page = await openApp(host, `/listing-editor?listingId=${id}`);
  const secondPhoto = page.getByRole('button', { name: 'Photo 2 of 2' });

  // The grid ignores presses until it has positioned its tiles, about 100 ms after they appear.
  await expect(
    page.locator('[style*="position: absolute"][style*="z-index"]', { has: secondPhoto }),
  ).toBeVisible();
  await secondPhoto.hover();
  const restingBox = await secondPhoto.boundingBox();
  const coverBox = await page.getByRole('button', { name: 'Photo 1 of 2' }).boundingBox();
  await page.mouse.down();
  // The tile grows once the long press has started the drag.
  await expect
    .poll(async () => (await secondPhoto.boundingBox()).width)
    .toBeGreaterThan(restingBox.width + 1);
  await page.mouse.move(coverBox.x + coverBox.width / 2, coverBox.y + coverBox.height / 2, { steps: 20 });
  await page.mouse.up();
  await clickButton(page, 'Save changes');

  await expect.poll(async () => (await getOnlyListing(host)).photoKeys).toEqual(photoKeys.toReversed());
});

test('deleting a listing names the guest and cancels their stay', async ({ openApp }) => {
  const [host, guest] = await Promise.all([createMember('Rui Matos'), createMember('Petra Lind')]);
  const listing = await publishListing(host, { title: 'Room to delete' });
  const stay = await createAcceptedStay(host, guest, listing.id);
  const page = await openApp(host, '/my-listings');

  await clickButton(page, 'More options for Room to delete');
  await clickButton(page, 'Delete listing');
  await expect(page.getByText('Petra Lind')).toBeVisible();
  await clickButton(page, 'Delete');

  await expect(page.getByText('Open your door')).toBeVisible();
  const { data } = await getStayRequest({ client: guest.client, path: { requestId: stay.id } });
  expect(data.status).toBe('cancelled');
});
