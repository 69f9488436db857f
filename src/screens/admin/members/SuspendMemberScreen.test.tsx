import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { StayInProgress, SuspensionPreview } from '@/api/generated';
import { apiMock, buildErrorBody, getRequestBodies, renderScreen } from '@/testing';

import { SuspendMemberScreen } from './SuspendMemberScreen';

const SUSPEND_PATH = '/admin/members/member-2/suspend';
const reason = 'Threatened a guest.';
const currentStay: StayInProgress = { role: 'host', checkOut: '2027-03-08' };

function mockPreview(staysInProgress: StayInProgress[]) {
  const preview: SuspensionPreview = {
    name: 'Marcus Doyle',
    role: 'member',
    cancellations: { pendingCount: 0, upcomingCount: 0, staysInProgress },
  };
  apiMock.onGet('/admin/members/member-2/suspension-preview').reply(200, preview);
}

async function submitReason() {
  await userEvent.paste(await screen.findByLabelText('Reason'), reason);
  await userEvent.press(screen.getByRole('button', { name: 'Suspend Marcus' }));
}

test.each([
  ['the member list', undefined, SUSPEND_PATH],
  ['a report', 'report-1', '/admin/reports/report-1/remove'],
])('suspends from %s', async (_, reportId, path) => {
  mockPreview([]);
  apiMock.onPost(path).reply(204);
  const { getRouteName } = renderScreen(SuspendMemberScreen, { params: { memberId: 'member-2', reportId } });

  await submitReason();

  await waitFor(() => expect(getRouteName()).toBe('Previous'));
  expect(getRequestBodies('post', path)).toEqual([{ reason, cancelsStaysInProgress: false }]);
});

test('requires a confirmation during a stay', async () => {
  mockPreview([currentStay]);
  renderScreen(SuspendMemberScreen, { params: { memberId: 'member-2' } });

  await submitReason();

  expect(await screen.findByText('Confirm this, or wait until the stay is over.')).toBeOnTheScreen();
});

test('sends the confirmation', async () => {
  mockPreview([currentStay]);
  apiMock.onPost(SUSPEND_PATH).reply(204);
  renderScreen(SuspendMemberScreen, { params: { memberId: 'member-2' } });

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Cancel it anyway' }));
  await submitReason();

  await screen.findByText('Marcus is suspended');
  expect(getRequestBodies('post', SUSPEND_PATH)).toEqual([{ reason, cancelsStaysInProgress: true }]);
});

test('warns of a stay that began after the form opened', async () => {
  mockPreview([]);
  apiMock.onPost(SUSPEND_PATH).reply(409, buildErrorBody('stay_in_progress'));
  renderScreen(SuspendMemberScreen, { params: { memberId: 'member-2' } });
  await screen.findByLabelText('Reason');
  mockPreview([currentStay]);

  await submitReason();

  expect(await screen.findByText('A stay is in progress')).toBeOnTheScreen();
});
