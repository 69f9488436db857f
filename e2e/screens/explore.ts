import type { Page } from '@playwright/test';

import { listListings } from '@/api/generated';

import type { MemberSession } from '../../dev/fixtures/members';
import { respondWithError } from '../support/network';
import { defineScreens } from '../support/screens';

function findListingPath(titlePrefix: string) {
  return async ({ client }: MemberSession) => {
    const { data } = await listListings({ client, query: { limit: 50 } });
    return `/listings/${data.items.find(({ title }) => title.startsWith(titlePrefix))?.id}`;
  };
}

async function typeCity(page: Page, text: string) {
  await page.getByRole('button', { name: 'Anywhere' }).click();
  await page.getByRole('searchbox').fill(text);
}

async function selectCity(page: Page, label: string) {
  await typeCity(page, label);
  await page.getByRole('button', { name: label, exact: true }).click();
}

async function openMap(page: Page, cityLabel: string) {
  await selectCity(page, cityLabel);
  await page.getByRole('tab', { name: 'Map' }).click();
}

async function pressMarkerInLisbon(page: Page, name: string) {
  await openMap(page, 'Lisbon, Portugal');
  await page.getByRole('button', { name: '4 stays' }).click();
  await page.getByRole('button', { name }).click();
}

function scrollToHeading(page: Page, name: string) {
  return page
    .getByRole('heading', { name })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}

const explore = { member: 'amara', path: '/explore' };
const detail = { member: 'amara', path: findListingPath('Sunny room') };

defineScreens('explore', [
  { ...explore, name: 'list', states: ['loading', 'error', 'offline'] },
  { ...explore, name: 'destination', prepare: (page) => typeCity(page, '') },
  { ...explore, name: 'destination-results', prepare: (page) => typeCity(page, 'Pari') },
  { ...explore, name: 'destination-no-results', prepare: (page) => typeCity(page, 'Xqzw') },
  { ...explore, name: 'dates', prepare: (page) => page.getByRole('button', { name: 'Any dates' }).click() },
  { ...explore, name: 'guests', prepare: (page) => page.getByRole('button', { name: '1 guest' }).click() },
  { ...explore, name: 'no-results', prepare: (page) => selectCity(page, 'Dublin, Ireland') },
  { ...explore, name: 'map-selected', prepare: (page) => pressMarkerInLisbon(page, 'Sunny room') },
  { ...explore, name: 'map-stacked', prepare: (page) => pressMarkerInLisbon(page, '2 stays') },
  { ...explore, name: 'map-empty', prepare: (page) => openMap(page, 'Dublin, Ireland') },
  {
    ...explore,
    name: 'map-failed',
    prepare: async (page) => {
      await page.route('**/map/markers?*', respondWithError(500, 'internal_error'));
      await openMap(page, 'Lisbon, Portugal');
    },
    locateResult: (page) => page.getByRole('button', { name: 'Retry' }),
  },
  {
    ...explore,
    name: 'map-world',
    prepare: async (page) => {
      await openMap(page, 'Dublin, Ireland');
      await page.getByRole('button', { name: 'Show all' }).click();
      await page
        .getByRole('button', { name: /^\d+ stays$/ })
        .first()
        .waitFor();
    },
  },
  { ...detail, name: 'detail', states: ['loading', 'error', 'offline', 'unavailable'] },
  { ...detail, name: 'detail-reviews', prepare: (page) => scrollToHeading(page, 'Reviews') },
  { ...detail, name: 'detail-area', prepare: (page) => scrollToHeading(page, 'The area') },
  { ...detail, name: 'detail-own', member: 'ines' },
  { name: 'detail-long', member: 'noah', path: findListingPath('Canal-side flat') },
]);
