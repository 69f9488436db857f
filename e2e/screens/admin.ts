import type { Page } from '@playwright/test';

import type { MemberSession } from '../../dev/fixtures/members';
import { findMemberId } from '../support/find-member';
import { defineScreens } from '../support/screens';

const member = 'amara';
const reportsPath = '/admin?section=reports';
const membersPath = '/admin?section=members';

function buildSuspensionPath(name: string) {
  return async (session: MemberSession) => `/admin/members/${await findMemberId(session, name)}/suspend`;
}

function pressButton(name: string) {
  return (page: Page) => page.getByRole('button', { name }).first().click();
}

defineScreens('admin', [
  { name: 'reports', member, path: reportsPath, states: ['loading', 'error', 'offline'] },
  {
    name: 'reports-listing',
    member,
    path: reportsPath,
    prepare: (page) => page.getByText('Reported by Anders').scrollIntoViewIfNeeded(),
  },
  { name: 'reports-removal', member, path: reportsPath, prepare: pressButton('Remove') },
  {
    name: 'reports-empty',
    member,
    path: membersPath,
    async prepare(page) {
      await page.route('**/admin/reports*', (route) => route.fulfill({ json: { items: [], totalCount: 0 } }));
      await page.getByRole('tab', { name: 'Reports' }).click();
    },
  },
  { name: 'tools', member, path: reportsPath, prepare: pressButton('Admin tools') },
  { name: 'members', member, path: membersPath, states: ['loading', 'error', 'offline'] },
  { name: 'members-menu', member, path: membersPath, prepare: pressButton('Anders Lindqvist') },
  {
    name: 'members-suspended',
    member,
    path: membersPath,
    prepare: (page) => page.getByRole('radio', { name: 'Suspended' }).click(),
  },
  {
    name: 'members-no-results',
    member,
    path: membersPath,
    async prepare(page) {
      await page.getByLabel('Name or email address').fill('Zanzibar');
      await page.getByText('Nobody matches').waitFor();
    },
  },
  {
    name: 'suspend',
    member,
    path: buildSuspensionPath('Inês'),
    states: ['loading', 'error', 'offline', 'unavailable'],
  },
  { name: 'suspend-during-stay', member, path: buildSuspensionPath('Kwame') },
  { name: 'audit-log', member, path: '/admin/audit-log', states: ['loading', 'error', 'offline'] },
  { name: 'community', member, path: '/admin/community', states: ['offline'] },
  { name: 'not-an-admin', member: 'noah', path: '/admin' },
]);
