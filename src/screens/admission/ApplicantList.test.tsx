import { screen } from '@testing-library/react-native';

import type { Applicant } from '@/api/generated';
import { apiMock, buildErrorBody, pressButton, renderScreen } from '@/testing';

import { ApplicantList } from './ApplicantList';

const applicant: Applicant = {
  id: 'sara',
  name: 'Sara Haddad',
  email: 'sara@example.org',
  organization: 'Levant Solar',
  reason: 'I was in the 2025 cohort.',
  appliedAt: '2027-03-01T12:00:00Z',
  verified: false,
  previouslySuspended: false,
};

/** The queue holds one applicant, and is empty when it is fetched again. */
async function renderQueue(overrides: Partial<Applicant> = {}) {
  const firstPage = {
    items: [{ ...applicant, ...overrides }],
    totalCount: 1,
    verifiedCount: overrides.verified ? 1 : 0,
  };
  apiMock.onGet(/^\/admin\/applicants/).replyOnce(200, firstPage);
  apiMock.onGet(/^\/admin\/applicants/).reply(200, { items: [], totalCount: 0, verifiedCount: 0 });
  renderScreen(ApplicantList, { viewer: { role: 'admin' } });
  await screen.findByText(applicant.email);
}

test('approving takes one tap and removes the applicant', async () => {
  apiMock.onPost('/admin/members/sara/approve').reply(204);
  await renderQueue();

  await pressButton('Approve');

  expect(await screen.findByText('Sara is approved')).toBeOnTheScreen();
  expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
});

test('rejecting asks first', async () => {
  await renderQueue();

  await pressButton('Reject');

  expect(await screen.findByText('Reject Sara Haddad?')).toBeOnTheScreen();
  expect(apiMock.history.post).toHaveLength(0);
});

test('approving a previously suspended address asks first', async () => {
  await renderQueue({ previouslySuspended: true });

  await pressButton('Approve');

  expect(await screen.findByRole('button', { name: 'Approve anyway' })).toBeOnTheScreen();
  expect(apiMock.history.post).toHaveLength(0);
});

test('another admin’s decision is explained and refreshes the queue', async () => {
  apiMock.onPost('/admin/members/sara/approve').reply(409, buildErrorBody('application_already_decided'));
  await renderQueue();

  await pressButton('Approve');

  expect(await screen.findByText('This application has already been decided.')).toBeOnTheScreen();
  expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
});

test('a verified applicant shows the roster’s name and cohort', async () => {
  await renderQueue({ verified: true, rosterName: 'Sara N. Haddad', rosterCohort: '2025' });

  expect(screen.getByText('Verified as Sara N. Haddad · Cohort 2025')).toBeOnTheScreen();
});

test('approving all reports the server’s count', async () => {
  apiMock.onPost('/admin/applicants/approve-verified').reply(200, { approvedCount: 2 });
  await renderQueue({ verified: true });

  await pressButton('Approve all');
  await pressButton('Approve verified');

  expect(await screen.findByText('2 applicants approved')).toBeOnTheScreen();
});
