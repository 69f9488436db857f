import type { Page } from '@playwright/test';

import { type ListingStatus, listOwnListings } from '@/api/generated';

import type { MemberSession } from '../../dev/fixtures/members';
import { respondWithError } from '../support/network';
import { pickPhotos } from '../support/photos';
import { defineScreens } from '../support/screens';

function buildEditorPath(status: ListingStatus, step: string) {
  return async ({ client }: MemberSession) => {
    const { data } = await listOwnListings({ client });
    const { id } = data.items.find((listing) => listing.status === status);
    return `/listing-editor?listingId=${id}&step=${step}`;
  };
}

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name }).first().click();
}

defineScreens('listings', [
  { name: 'my-listings', member: 'amara', path: '/my-listings', states: ['loading', 'error', 'offline'] },
  { name: 'my-listings-empty', member: 'kwame', path: '/my-listings' },
  {
    name: 'menu',
    member: 'amara',
    path: '/my-listings',
    prepare: (page) => clickButton(page, 'More options'),
  },
  {
    name: 'delete',
    member: 'amara',
    path: '/my-listings',
    async prepare(page) {
      await clickButton(page, 'More options');
      await clickButton(page, 'Delete listing');
    },
  },
  { name: 'new', member: 'amara', path: '/listing-editor', states: ['offline'] },
  {
    name: 'new-invalid',
    member: 'amara',
    path: '/listing-editor',
    prepare: (page) => clickButton(page, 'Next'),
  },
  {
    name: 'new-discard',
    member: 'amara',
    path: '/listing-editor',
    async prepare(page) {
      await page.getByLabel('Title').fill('Blue attic under the beams');
      await clickButton(page, 'Close');
    },
  },
  {
    name: 'new-failed-upload',
    member: 'amara',
    path: '/listing-editor',
    async prepare(page) {
      await page.getByLabel('Title').fill('Blue attic under the beams');
      await pickPhotos(page, ['bedroom-2', 'kitchen-1']);
      await page.getByRole('button', { name: 'Photo 2 of 2', exact: true }).waitFor();
      await page.route('**/media', respondWithError(503, 'blob_store_unavailable'));
      await pickPhotos(page, ['house-front-1']);
      await page.getByRole('button', { name: 'Retry photo 3' }).waitFor();
    },
  },
  { name: 'draft-details', member: 'amara', path: buildEditorPath('draft', 'details') },
  { name: 'draft-hidden-city', member: 'farah', path: '/listing-editor?step=location' },
  { name: 'draft-dates', member: 'amara', path: buildEditorPath('draft', 'dates') },
  {
    name: 'edit-photos',
    member: 'femke',
    path: buildEditorPath('published', 'photos'),
    states: ['loading', 'error', 'unavailable'],
  },
  { name: 'edit-location', member: 'ines', path: buildEditorPath('published', 'location') },
  { name: 'edit-dates-booked', member: 'ines', path: buildEditorPath('published', 'dates') },
  {
    name: 'edit-dates-blocked',
    member: 'ines',
    path: buildEditorPath('published', 'dates'),
    prepare: (page) => clickButton(page, 'Next month'),
  },
  {
    name: 'hosting-preferences',
    member: 'ines',
    path: '/hosting-preferences',
    states: ['loading', 'error', 'offline'],
  },
]);
