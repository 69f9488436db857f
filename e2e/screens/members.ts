import type { Page } from '@playwright/test';

import { listMembers } from '@/api/generated';

import type { MemberSession } from '../../dev/fixtures/members';
import { defineScreens } from '../support/screens';

function createProfilePathFinder(searchText: string) {
  return async ({ client }: MemberSession) => {
    const { data } = await listMembers({ client, query: { q: searchText } });
    return `/members/${data.items[0]?.id}`;
  };
}

async function getOwnProfilePath({ id }: MemberSession) {
  return `/members/${id}`;
}

async function searchFellows(page: Page, searchText: string) {
  const response = page.waitForResponse(/\/members\?q=/);
  await page.getByRole('searchbox').fill(searchText);
  await response;
}

defineScreens('members', [
  { name: 'fellows', member: 'amara', path: '/fellows', states: ['loading', 'error', 'offline'] },
  {
    name: 'fellows-search',
    member: 'amara',
    path: '/fellows',
    prepare: async (page) => {
      await searchFellows(page, 'portugal');
      await page.getByRole('checkbox', { name: 'Hosting' }).click();
    },
  },
  {
    name: 'fellows-no-results',
    member: 'amara',
    path: '/fellows',
    prepare: (page) => searchFellows(page, 'Reykjavik'),
  },
  {
    name: 'profile',
    member: 'amara',
    path: createProfilePathFinder('ines'),
    states: ['loading', 'error', 'offline', 'unavailable'],
  },
  {
    name: 'profile-listings',
    member: 'amara',
    path: createProfilePathFinder('ines'),
    prepare: (page) => page.getByRole('button', { name: 'Listings' }).click(),
  },
  {
    name: 'profile-reviews',
    member: 'amara',
    path: createProfilePathFinder('ines'),
    prepare: (page) => page.getByRole('button', { name: /^Show all/ }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'profile-menu',
    member: 'amara',
    path: createProfilePathFinder('daniel'),
    prepare: (page) => page.getByRole('button', { name: 'Profile options' }).click(),
  },
  { name: 'profile-long-name', member: 'amara', path: createProfilePathFinder('villaverde') },
  { name: 'profile-right-to-left', member: 'amara', path: createProfilePathFinder('ليلى') },
  { name: 'own-profile', member: 'amara', path: getOwnProfilePath },
  { name: 'own-profile-hints', member: 'farah', path: getOwnProfilePath },
  { name: 'edit', member: 'amara', path: '/profile-edit', states: ['offline'] },
  {
    name: 'edit-invalid',
    member: 'farah',
    path: '/profile-edit',
    prepare: async (page) => {
      await page.getByRole('textbox', { name: 'Name' }).clear();
      await page.getByRole('button', { name: 'Save profile' }).click();
    },
  },
  { name: 'privacy', member: 'amara', path: '/privacy', states: ['offline'] },
  { name: 'privacy-hidden', member: 'farah', path: '/privacy' },
]);
