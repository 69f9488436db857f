import type { Page } from '@playwright/test';

import { sendMessage } from '../../dev/fixtures/chat';
import { publishListing, uploadPhoto } from '../../dev/fixtures/listings';
import { createMember } from '../../dev/fixtures/members';
import { publishPost, replyToPost } from '../../dev/fixtures/posts';
import { saveProfile } from '../../dev/fixtures/profiles';
import { createPendingRequest } from '../../dev/fixtures/stays';
import { holdContentRequests, trackRequests } from '../support/network';
import { expect, test } from '../support/test';

async function createRecords() {
  const [host, guest] = await Promise.all([createMember('Aada Aalto'), createMember('Rolf Tripp')]);
  await saveProfile(host, { bio: 'I build kayaks.', photoKey: await uploadPhoto(host) });
  const listing = await publishListing(host, { title: 'Sauna cottage', description: 'A hut by the lake.' });
  const post = await publishPost(host, { title: 'Ice swimming', photoKeys: [await uploadPhoto(host)] });
  await replyToPost(guest, post.id, 'Count me in.');
  const request = await createPendingRequest(guest, listing.id, { message: 'I am coming for the regatta.' });
  await sendMessage(guest, host, 'Is there a stove?');
  await sendMessage(host, guest, 'There is.');
  return { host, guest, listing, post, request };
}

let records: Awaited<ReturnType<typeof createRecords>>;

test.beforeAll(async () => {
  records = await createRecords();
});

function getVisibleText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true }).first();
}

/** Opens `path`, and answers only the content requests that depend on no other's response. */
async function openWithOneRoundTrip(openApp, path: string) {
  let waitUntilIdle, releaseRequests;
  const page: Page = await openApp(records.guest, path, {
    async beforeLoad(newPage: Page) {
      waitUntilIdle = trackRequests(newPage);
      releaseRequests = await holdContentRequests(newPage);
      // The socket stays silent, because its `ready` frame restarts pending requests.
      await newPage.routeWebSocket('**/socket', () => {});
    },
  });
  await page.getByRole('button').first().waitFor();
  await waitUntilIdle({ ignorePending: true });
  await releaseRequests();
  return page;
}

/** Opens a list, and returns the URLs of the photos that it requests without scrolling. */
async function collectPhotoUrls(openApp, listPath: string, rowText: string) {
  const urls: string[] = [];
  let waitUntilIdle;
  const page: Page = await openApp(records.guest, listPath, {
    async beforeLoad(newPage: Page) {
      waitUntilIdle = trackRequests(newPage);
      newPage.on('request', (request) => urls.push(request.url()));
    },
  });
  await getVisibleText(page, rowText).waitFor();
  await waitUntilIdle();
  return urls.filter((url) => url.includes('/media/'));
}

/** `rowText` is in both the list's row and the detail screen; `detailText` only in the detail's response. */
const subjects = [
  {
    name: 'listing',
    listPath: '/explore',
    getDetailPath: () => `/listings/${records.listing.id}`,
    rowText: 'Sauna cottage',
    detailText: 'A hut by the lake.',
  },
  {
    name: 'member',
    listPath: '/fellows',
    getDetailPath: () => `/members/${records.host.id}`,
    rowText: 'Aada Aalto',
    detailText: 'I build kayaks.',
  },
  {
    name: 'post',
    listPath: '/community',
    getDetailPath: () => `/posts/${records.post.id}`,
    rowText: 'Ice swimming',
    detailText: 'Count me in.',
  },
  {
    name: 'request',
    listPath: '/requests',
    getDetailPath: () => `/requests/${records.request.id}`,
    rowText: '2 nights',
    detailText: 'I am coming for the regatta.',
  },
  {
    name: 'chat',
    listPath: '/inbox',
    getDetailPath: () => `/chat/${records.host.id}`,
    rowText: 'Aada Aalto',
    detailText: 'Is there a stove?',
  },
];

for (const { name, listPath, getDetailPath, rowText, detailText } of subjects) {
  test(`${listPath} shows its rows after one round trip`, async ({ openApp }) => {
    const page = await openWithOneRoundTrip(openApp, listPath);

    await expect(getVisibleText(page, rowText)).toBeVisible();
  });

  test(`a link to a ${name} shows its details after one round trip`, async ({ openApp }) => {
    const page = await openWithOneRoundTrip(openApp, getDetailPath());

    await expect(getVisibleText(page, detailText)).toBeVisible();
  });

  test(`a ${name} shows its row’s data while its request is pending`, async ({ openApp }) => {
    const page = await openWithOneRoundTrip(openApp, listPath);

    await getVisibleText(page, rowText).click();

    await expect(page).toHaveURL(getDetailPath());
    await expect(getVisibleText(page, rowText)).toBeVisible();
    await expect(getVisibleText(page, detailText)).toBeHidden();
  });

  test(`a cached ${name} reopens without a round trip`, async ({ openApp }) => {
    const page = await openApp(records.guest, listPath);
    await getVisibleText(page, rowText).click();
    await getVisibleText(page, detailText).waitFor();
    await page.getByRole('button', { name: 'Back' }).click();
    await getVisibleText(page, detailText).waitFor({ state: 'hidden' });
    await holdContentRequests(page);

    await getVisibleText(page, rowText).click();

    await expect(getVisibleText(page, detailText)).toBeVisible();
  });

  test(`${listPath} requests small or medium photos only`, async ({ openApp }) => {
    const photoUrls = await collectPhotoUrls(openApp, listPath, rowText);

    expect(photoUrls).not.toEqual([]);
    expect(photoUrls.filter((url) => !/\?size=(small|medium)$/.test(url))).toEqual([]);
  });
}

test('Explore’s first screenful requests three listing photos', async ({ openApp }) => {
  for (let number = 1; number <= 5; number += 1) {
    await publishListing(records.host, { title: `Lake cabin ${number}` });
  }

  const photoUrls = await collectPhotoUrls(openApp, '/explore', 'Lake cabin 5');

  expect(photoUrls.filter((url) => url.endsWith('size=medium'))).toHaveLength(3);
});
