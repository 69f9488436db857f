import { approveMember } from '@/api/generated';

import { createAdmin, createApplicant } from '../../dev/fixtures/members';
import { expect, test } from '../support/test';

test('an approved applicant sees the tabs after reopening the app', async ({ openApp }) => {
  const applicant = await createApplicant('Abel Accepted');
  const page = await openApp(applicant);
  await page.getByRole('heading', { name: 'Waiting for approval' }).waitFor();
  const adminPage = await openApp(await createAdmin('Ada Approver'), '/admin?section=applicants');
  const card = adminPage.getByTestId(`applicant-${applicant.id}`);

  await card.getByRole('button', { name: 'Approve' }).click();
  await expect(card).toBeHidden();
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();
});

test('an open Pending screen changes to the tabs after the approval', async ({ openApp }) => {
  const applicant = await createApplicant('Olga Onhold');
  const page = await openApp(applicant, '/', { beforeLoad: (newPage) => newPage.clock.install() });
  await page.getByRole('heading', { name: 'Waiting for approval' }).waitFor();
  const { client } = await createAdmin('Ada Approver');

  await approveMember({ client, path: { memberId: applicant.id } });
  await page.clock.fastForward('00:10');

  await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();
});
