import { approveMember } from '@/api/generated';

import { createAdmin, createApplicant } from '../../dev/fixtures/members';
import { expect, test } from '../support/test';

test('an approved applicant sees the tabs after reopening the app', async ({ openApp }) => {
  const admin = await createAdmin('Ada Approver');
  const applicant = await createApplicant('Abel Accepted');
  const page = await openApp(applicant);
  await page.getByRole('heading', { name: 'Waiting for approval' }).waitFor();

  await approveMember({ client: admin.client, path: { memberId: applicant.id } });
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();
});
