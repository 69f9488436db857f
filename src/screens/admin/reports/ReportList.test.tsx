import { screen } from '@testing-library/react-native';

import type { CancellationPreview, ReportGroup } from '@/api/generated';
import {
  apiMock,
  buildErrorBody,
  buildMemberSummary,
  getRequestBodies,
  pressButton,
  renderScreen,
} from '@/testing';

import { ReportList } from './ReportList';

const QUEUE_PATTERN = /^\/admin\/reports(\?|$)/;
const REPORT_PATH = '/admin/reports/report-1';

/** Serves one group, and an empty queue on every later request. */
function renderQueue(overrides: Partial<ReportGroup> = {}) {
  const group: ReportGroup = {
    id: 'report-1',
    targetType: 'listing',
    targetId: 'target-1',
    member: buildMemberSummary({ name: 'Marcus Doyle' }),
    removable: true,
    reports: [
      {
        id: 'report-1',
        reporter: buildMemberSummary({ name: 'Priya Shah' }),
        reason: 'Asking for payment',
        details: '',
        snapshot: { title: 'Penthouse', text: '90 a night.', photoKeys: [], deletedPhotoCount: 0 },
        createdAt: '2027-03-01T12:00:00Z',
      },
    ],
    ...overrides,
  };
  apiMock.onGet(QUEUE_PATTERN).replyOnce(200, { items: [group] });
  apiMock.onGet(QUEUE_PATTERN).reply(200, { items: [] });
  return renderScreen(ReportList, { viewer: { role: 'admin' } });
}

test('cancels a stay in progress only after a warning that names it', async () => {
  const preview: CancellationPreview = {
    pendingCount: 1,
    upcomingCount: 1,
    staysInProgress: [{ role: 'host', checkOut: '2027-03-08' }],
  };
  apiMock.onGet(`${REPORT_PATH}/removal-preview`).reply(200, preview);
  apiMock.onPost(`${REPORT_PATH}/remove`).reply(204);
  renderQueue();

  await pressButton('Remove');
  await screen.findByText(/Marcus is hosting a guest right now.*2 accepted stays and 1 pending request/);
  await pressButton('Remove listing');

  await screen.findByText('No open reports');
  expect(getRequestBodies('post', `${REPORT_PATH}/remove`)).toEqual([{ cancelsStaysInProgress: true }]);
});

test('explains a conflict with another admin and refreshes the queue', async () => {
  apiMock.onPost(`${REPORT_PATH}/dismiss`).reply(409, buildErrorBody('report_already_resolved'));
  renderQueue();

  await pressButton('Dismiss');
  await pressButton('Dismiss report');

  expect(await screen.findByText('Another admin has already decided on this report.')).toBeOnTheScreen();
  expect(await screen.findByText('No open reports')).toBeOnTheScreen();
});

test('opens the suspension form for a reported member', async () => {
  const { onNavigate } = renderQueue({ targetType: 'member' });

  await pressButton('Suspend');

  expect(onNavigate).toHaveBeenCalledWith('SuspendMember', { memberId: 'target-1', reportId: 'report-1' });
});

test('offers no removal of a deleted target', async () => {
  renderQueue({ removable: false });

  await screen.findByText('This listing is already gone.');

  expect(screen.queryByRole('button', { name: 'Remove' })).not.toBeOnTheScreen();
});
