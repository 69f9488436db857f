import { screen, userEvent } from '@testing-library/react-native';

import type { ManagedMember } from '@/api/generated';
import { apiMock, buildErrorBody, getRequestBodies, renderScreen } from '@/testing';

import { MemberList } from './MemberList';

const MEMBER_PATH = '/admin/members/member-2';

function renderList(overrides: Partial<ManagedMember> = {}, viewerId = 'admin-1') {
  const member: ManagedMember = {
    id: 'member-2',
    name: 'Marcus Doyle',
    email: 'marcus@example.org',
    status: 'approved',
    role: 'member',
    createdAt: '2027-03-01T12:00:00Z',
    ...overrides,
  };
  apiMock.onGet('/admin/members').reply(200, { items: [member] });
  return renderScreen(MemberList, { viewer: { id: viewerId, role: 'admin' } });
}

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await userEvent.press(await screen.findByRole('button', { name }));
}

test('filters by status', async () => {
  apiMock.onGet('/admin/members?status=suspended').reply(200, { items: [] });
  renderList();

  await userEvent.press(await screen.findByRole('radio', { name: 'Suspended' }));

  expect(await screen.findByText('Nobody is suspended')).toBeOnTheScreen();
});

test('makes a member an admin after a confirmation', async () => {
  apiMock.onPut(`${MEMBER_PATH}/role`).reply(204);
  renderList();

  await pressButtons(/Marcus Doyle/, 'Make admin', 'Make admin');

  await screen.findByText('Marcus is now an admin');
  expect(getRequestBodies('put', `${MEMBER_PATH}/role`)).toEqual([{ role: 'admin' }]);
});

test('reinstates a suspended member', async () => {
  apiMock.onPost(`${MEMBER_PATH}/reinstate`).reply(204);
  renderList({ status: 'suspended' });

  await pressButtons(/Marcus Doyle/, 'Reinstate', 'Reinstate');

  expect(await screen.findByText('Marcus is reinstated')).toBeOnTheScreen();
});

test('approves a rejected applicant', async () => {
  apiMock.onPost(`${MEMBER_PATH}/approve-rejected`).reply(204);
  renderList({ status: 'rejected' });

  await pressButtons(/Marcus Doyle/, 'Approve', 'Approve');

  expect(await screen.findByText('Marcus is approved')).toBeOnTheScreen();
});

test('tells the last admin to appoint another before stepping down', async () => {
  apiMock.onPut(`${MEMBER_PATH}/role`).reply(409, buildErrorBody('last_admin'));
  renderList({ role: 'admin' }, 'member-2');

  await pressButtons(/Marcus Doyle/, 'Step down as admin', 'Step down');

  expect(await screen.findByText(/Make another member an admin first/)).toBeOnTheScreen();
});
