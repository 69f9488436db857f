import type { Page } from '@playwright/test';

import { listStayRequests, type RequestStatus, type StayRole } from '@/api/generated';

import type { MemberSession } from '../../dev/fixtures/members';
import { getRelativeDate } from '../../dev/fixtures/server';
import { defineScreens } from '../support/screens';

async function findRequest({ client }: MemberSession, role: StayRole, status: RequestStatus, otherName = '') {
  const { data } = await listStayRequests({ client, query: { role, limit: 50 } });
  const request = data.items.find(
    (item) => item.status === status && item.otherMember.name.startsWith(otherName),
  );
  if (!request) throw new Error(`the seed has no ${status} request as ${role} with "${otherName}"`);
  return request;
}

function buildRequestPath(role: StayRole, status: RequestStatus, otherName?: string, suffix = '') {
  return async (member: MemberSession) =>
    `/requests/${(await findRequest(member, role, status, otherName)).id}${suffix}`;
}

function buildFormPath(query = '') {
  return async (member: MemberSession) => {
    const { listing } = await findRequest(member, 'guest', 'declined');
    return `/listings/${listing?.id}/request${query}`;
  };
}

function pressButton(name: string) {
  return (page: Page) => page.getByRole('button', { name, exact: true }).click();
}

const member = 'amara';
const acceptedPath = buildRequestPath('guest', 'accepted', 'Inês');
const unansweredPath = buildRequestPath('host', 'pending', 'Priya');

defineScreens('stays', [
  { name: 'form', member, path: buildFormPath(), states: ['loading', 'error', 'offline', 'unavailable'] },
  {
    name: 'form-filled',
    member,
    path: buildFormPath(`?checkIn=${getRelativeDate(5)}&checkOut=${getRelativeDate(8)}`),
    prepare: (page) =>
      page
        .getByLabel('Message to Tom')
        .fill('Hi Tom! My meetings have moved, so I hope these dates suit you better.'),
  },
  { name: 'form-invalid', member, path: buildFormPath(), prepare: pressButton('Send request') },
  { name: 'list-guest', member, path: '/requests?role=guest', states: ['loading', 'error', 'offline'] },
  { name: 'list-guest-empty', member: 'noah', path: '/requests' },
  { name: 'list-host', member, path: '/requests?role=host' },
  { name: 'list-host-empty', member: 'noah', path: '/requests?role=host' },
  {
    name: 'guest-accepted',
    member,
    path: acceptedPath,
    states: ['loading', 'error', 'offline', 'unavailable'],
  },
  { name: 'guest-cancel-sheet', member, path: acceptedPath, prepare: pressButton('Cancel stay') },
  { name: 'guest-menu', member, path: acceptedPath, prepare: pressButton('More options') },
  { name: 'guest-pending', member, path: buildRequestPath('guest', 'pending') },
  { name: 'guest-declined', member, path: buildRequestPath('guest', 'declined') },
  { name: 'guest-cancelled', member, path: buildRequestPath('guest', 'cancelled') },
  { name: 'guest-expired', member, path: buildRequestPath('guest', 'expired') },
  { name: 'guest-completed', member, path: buildRequestPath('guest', 'completed', 'Thandiwe') },
  { name: 'host-pending', member, path: unansweredPath },
  { name: 'host-accept-sheet', member, path: unansweredPath, prepare: pressButton('Accept') },
  { name: 'host-decline-sheet', member, path: unansweredPath, prepare: pressButton('Decline') },
  { name: 'host-conflict', member, path: buildRequestPath('host', 'pending', 'Tom') },
  { name: 'host-in-progress', member, path: buildRequestPath('host', 'accepted', 'Kwame') },
  { name: 'host-long-name', member: 'beatriz', path: buildRequestPath('host', 'completed', 'María') },
  {
    name: 'proposal-form',
    member,
    path: buildRequestPath('guest', 'accepted', 'Inês', '/dates'),
    states: ['loading', 'error', 'offline', 'unavailable'],
  },
  { name: 'proposal-received', member, path: buildRequestPath('guest', 'accepted', 'Daniel') },
  { name: 'proposal-sent', member: 'daniel', path: buildRequestPath('host', 'accepted', 'Amara') },
]);
