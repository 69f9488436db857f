import { findMemberId } from '../support/find-member';
import type { MemberSession } from '../../dev/fixtures/members';
import { defineScreens } from '../support/screens';

const member = 'amara';

async function buildReportPath(session: MemberSession) {
  return `/report?targetType=member&targetId=${await findMemberId(session, 'Ethan')}`;
}

function buildBlockPath(name: string) {
  return async (session: MemberSession) => `/members/${await findMemberId(session, name)}/block`;
}

defineScreens('moderation', [
  { name: 'about', member, path: '/about' },
  { name: 'report', member, path: buildReportPath, states: ['offline'] },
  {
    name: 'report-sent',
    member,
    path: buildReportPath,
    async prepare(page) {
      // The request is answered here, so that the seed's queue stays as it is.
      await page.route('**/reports', (route) => route.fulfill({ status: 204 }));
      await page.getByRole('radio', { name: 'Spam or misleading' }).click();
      await page.getByRole('button', { name: 'Send report' }).click();
      await page.getByText('Thank you for telling us').waitFor();
    },
  },
  {
    name: 'block',
    member,
    path: buildBlockPath('Inês'),
    states: ['loading', 'error', 'offline', 'unavailable'],
  },
  { name: 'block-during-stay', member, path: buildBlockPath('Kwame') },
  { name: 'blocked', member, path: '/blocked', states: ['loading', 'error', 'offline'] },
  { name: 'blocked-empty', member: 'noah', path: '/blocked' },
]);
