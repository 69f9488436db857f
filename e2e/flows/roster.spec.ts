import { createAdmin, createApplicant } from '../../dev/fixtures/members';
import { pickRosterFile } from '../support/roster';
import { expect, test } from '../support/test';

test('an admin imports a roster and approves the applicants that it verifies', async ({ openApp }) => {
  const [listed, unlisted] = await Promise.all([
    createApplicant('Rosa Listed'),
    createApplicant('Uri Unlisted'),
  ]);
  const page = await openApp(await createAdmin('Ada Importer'), '/admin/roster');

  await page.getByRole('button', { name: 'Import a file' }).click();
  await pickRosterFile(page, [
    '\uFEFFOur fellows',
    '',
    'Name;E-mail;Cohort',
    `Rosa Listéd;${listed.email};1999`,
    'Nobody;;1999',
  ]);
  await expect(page.getByText('Row 5')).toBeVisible();
  await page.getByRole('button', { name: 'Add 1 person' }).click();
  await expect(page.getByRole('button', { name: 'Remove Rosa Listéd' })).toBeVisible();

  await page.goto('/admin?section=applicants');
  await expect(page.getByTestId(`applicant-${listed.id}`)).toContainText('Verified as Rosa Listéd');
  await page.getByRole('button', { name: 'Approve all' }).click();
  await page.getByRole('button', { name: 'Approve verified' }).click();

  await expect(page.getByTestId(`applicant-${listed.id}`)).toBeHidden();
  await expect(page.getByTestId(`applicant-${unlisted.id}`)).toBeVisible();
  await page.goto(`/members/${listed.id}`);
  await expect(page.getByText('Cohort 1999')).toBeVisible();
});
