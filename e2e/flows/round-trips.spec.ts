import type { Page } from '@playwright/test';
import dayjs from 'dayjs';

import { blockMember, createReview } from '@/api/generated';

import { getApiUrl } from '../../dev/fixtures/api';
import { sendMessage } from '../../dev/fixtures/chat';
import { publishListing, uploadPhoto } from '../../dev/fixtures/listings';
import { createAdmin, createApplicant, createMember } from '../../dev/fixtures/members';
import {
  attendEvent,
  publishEvent,
  publishPost,
  publishTravelPlan,
  replyToPost,
} from '../../dev/fixtures/posts';
import { saveProfile } from '../../dev/fixtures/profiles';
import { getRelativeDate, runAtTime, runPeriodicJobs } from '../../dev/fixtures/server';
import { createAcceptedStay, createPendingRequest } from '../../dev/fixtures/stays';
import { holdContentRequests, trackRequests } from '../support/network';
import { expect, test } from '../support/test';

/** The persister writes the cache at most once in this interval. */
const CACHE_WRITE_INTERVAL_MS = 1000;

/** Completes two stays and reviews one. Returns the other. */
async function createPastStays(host, guest, listingId) {
  const createPastStay = (firstDay) =>
    runAtTime(dayjs().subtract(10, 'day'), () =>
      createAcceptedStay(host, guest, listingId, {
        checkIn: getRelativeDate(firstDay),
        checkOut: getRelativeDate(firstDay + 1),
      }),
    );
  const [reviewed, unreviewed] = [await createPastStay(-6), await createPastStay(-4)];
  await runPeriodicJobs();
  await createReview({
    client: guest.client,
    path: { requestId: reviewed.id },
    body: { rating: 5, text: 'The best sauna in town.' },
  });
  return unreviewed;
}

async function createRecords() {
  const [host, guest, neighbour, blocked, admin] = await Promise.all([
    createMember('Aada Aalto'),
    createMember('Rolf Tripp'),
    createMember('Nils Berg'),
    createMember('Bruno Brusk'),
    createAdmin('Adele Admin'),
    createApplicant('Petra Pending'),
  ]);
  await saveProfile(host, { bio: 'I build kayaks.', photoKey: await uploadPhoto(host) });
  const listing = await publishListing(host, { title: 'Sauna cottage', description: 'A hut by the lake.' });
  const event = await publishEvent(
    host,
    { city: 'Oulu', day: 20, startTime: '19:00' },
    { title: 'Ice walk' },
  );
  await attendEvent(neighbour, event.id);
  const plan = await publishTravelPlan(neighbour, { city: 'Lisbon', fromDay: 40, toDay: 42 });
  const post = await publishPost(host, { title: 'Ice swimming', photoKeys: [await uploadPhoto(host)] });
  const reply = await replyToPost(guest, post.id, 'Count me in.');
  await replyToPost(neighbour, post.id, 'Too cold for me.');
  const pastStay = await createPastStays(host, guest, listing.id);
  const request = await createPendingRequest(guest, listing.id, { message: 'I am coming for the regatta.' });
  await sendMessage(guest, host, 'Is there a stove?');
  await sendMessage(host, guest, 'There is.');
  await blockMember({ client: guest.client, path: { memberId: blocked.id } });
  return { host, guest, neighbour, admin, listing, event, plan, post, reply, pastStay, request };
}

let records: Awaited<ReturnType<typeof createRecords>>;

test.beforeAll(async () => {
  records = await createRecords();
});

function getVisibleText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true }).first();
}

/** Opens `path`, and answers only the content requests that depend on no other's response. */
async function openWithOneRoundTrip(openApp, path: string, member = records.guest) {
  let waitUntilIdle, releaseRequests;
  const page: Page = await openApp(member, path, {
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

/** Opens `path` until `text` shows, then restarts the app there and leaves every request unanswered. */
async function restartWithoutResponses(openApp, path: string, text: string, member = records.guest) {
  let waitUntilIdle;
  const page: Page = await openApp(member, path, {
    beforeLoad: async (newPage: Page) => (waitUntilIdle = trackRequests(newPage)),
  });
  await getVisibleText(page, text).waitFor();
  await waitUntilIdle();
  await page.waitForTimeout(CACHE_WRITE_INTERVAL_MS);

  await page.route(`${getApiUrl()}/**`, () => {});
  await page.routeWebSocket('**/socket', () => {});
  await page.reload();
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

  test(`${listPath} shows its rows without a round trip after a restart`, async ({ openApp }) => {
    const page = await restartWithoutResponses(openApp, listPath, rowText);

    await expect(getVisibleText(page, rowText)).toBeVisible();
  });

  test(`a cached ${name} shows its details without a round trip after a restart`, async ({ openApp }) => {
    const page = await restartWithoutResponses(openApp, getDetailPath(), detailText);

    await expect(getVisibleText(page, detailText)).toBeVisible();
  });

  test(`${listPath} requests small or medium photos only`, async ({ openApp }) => {
    const photoUrls = await collectPhotoUrls(openApp, listPath, rowText);

    expect(photoUrls).not.toEqual([]);
    expect(photoUrls.filter((url) => !/\?size=(small|medium)$/.test(url))).toEqual([]);
  });
}

/** The other screens that load data. `text` comes from the response, and `role` defaults to the guest. */
const cachedScreens = [
  { name: 'notifications', getPath: () => '/notifications', text: 'Nils Berg', role: 'host' },
  { name: 'notification settings', getPath: () => '/notification-settings', text: 'Community replies' },
  { name: 'my listings', getPath: () => '/my-listings', text: 'Sauna cottage', role: 'host' },
  {
    name: 'hosting preferences',
    getPath: () => '/hosting-preferences',
    text: 'Accepting guests',
    role: 'host',
  },
  { name: 'passkeys and devices', getPath: () => '/security', text: 'iPhone 17' },
  { name: 'blocked members', getPath: () => '/blocked', text: 'Bruno Brusk' },
  { name: 'reviews', getPath: () => `/reviews?listingId=${records.listing.id}`, text: 'The best sauna' },
  { name: 'attendees', getPath: () => `/posts/${records.event.id}/attendees`, text: 'Nils Berg' },
  { name: 'request form', getPath: () => `/listings/${records.listing.id}/request`, text: 'Sauna cottage' },
  { name: 'date change', getPath: () => `/requests/${records.request.id}/dates`, text: 'Your current dates' },
  { name: 'review form', getPath: () => `/requests/${records.pastStay.id}/review`, text: 'Post review' },
  {
    name: 'post editor',
    getPath: () => `/post-composer?postId=${records.post.id}`,
    text: 'Save changes',
    role: 'host',
  },
  {
    name: 'reply editor',
    getPath: () => `/posts/${records.post.id}/replies/${records.reply.id}`,
    text: 'Your reply',
  },
  {
    name: 'offer form',
    getPath: () => `/posts/${records.plan.id}/offer`,
    text: 'Sauna cottage',
    role: 'host',
  },
];

/** These hold an address, the details of other members or the basis of a decision, so they are never stored. */
const uncachedScreens = [
  {
    name: 'listing editor',
    getPath: () => `/listing-editor?listingId=${records.listing.id}`,
    text: 'Cover',
    role: 'host',
  },
  { name: 'block confirmation', getPath: () => `/members/${records.host.id}/block`, text: 'Aada' },
  { name: 'account deletion', getPath: () => '/delete-account', text: 'Type DELETE' },
  { name: 'applicants', getPath: () => '/admin', text: 'Petra Pending', role: 'admin' },
  {
    name: 'member administration',
    getPath: () => '/admin?section=members',
    text: 'Aada Aalto',
    role: 'admin',
  },
  { name: 'audit log', getPath: () => '/admin/audit-log', text: 'Rolf Tripp', role: 'admin' },
];

for (const { name, getPath, text, role = 'guest' } of [...cachedScreens, ...uncachedScreens]) {
  test(`the ${name} screen shows its content after one round trip`, async ({ openApp }) => {
    const page = await openWithOneRoundTrip(openApp, getPath(), records[role]);

    await expect(getVisibleText(page, text)).toBeVisible();
  });
}

for (const { name, getPath, text, role = 'guest' } of cachedScreens) {
  test(`the ${name} screen shows its content without a round trip after a restart`, async ({ openApp }) => {
    const page = await restartWithoutResponses(openApp, getPath(), text, records[role]);

    await expect(getVisibleText(page, text)).toBeVisible();
  });
}

test('a profile shows a reply’s author while its request is pending', async ({ openApp }) => {
  const page = await openWithOneRoundTrip(openApp, `/posts/${records.post.id}`);

  await page.getByRole('button', { name: 'Nils Berg’s profile' }).click();

  await expect(page).toHaveURL(`/members/${records.neighbour.id}`);
  await expect(page.getByRole('heading', { name: 'Nils Berg' })).toBeVisible();
});

test('a host’s own listing shows its row’s data while its request is pending', async ({ openApp }) => {
  const page = await openWithOneRoundTrip(openApp, '/my-listings', records.host);

  await getVisibleText(page, 'Sauna cottage').click();

  await expect(page).toHaveURL(`/listings/${records.listing.id}`);
  await expect(page.getByRole('heading', { name: 'Sauna cottage' })).toBeVisible();
});

test('a request shows its chat card’s data while its own request is pending', async ({ openApp }) => {
  const page = await openWithOneRoundTrip(openApp, `/chat/${records.guest.id}`, records.host);

  await getVisibleText(page, '2 nights').click();

  await expect(page).toHaveURL(`/requests/${records.request.id}`);
  await expect(getVisibleText(page, '2 nights')).toBeVisible();
});

test('the map of a member without a city requests its markers at once', async ({ openApp }) => {
  const page = await openWithOneRoundTrip(openApp, '/explore');
  const markerRequest = page.waitForRequest('**/map/markers?*');

  await page.getByRole('tab', { name: 'Map' }).click();

  expect((await markerRequest).url()).toContain('south=');
});

test('Explore’s first screenful requests three listing photos', async ({ openApp }) => {
  for (let number = 1; number <= 5; number += 1) {
    await publishListing(records.host, { title: `Lake cabin ${number}` });
  }

  const photoUrls = await collectPhotoUrls(openApp, '/explore', 'Lake cabin 5');

  expect(photoUrls.filter((url) => url.endsWith('size=medium'))).toHaveLength(3);
});
