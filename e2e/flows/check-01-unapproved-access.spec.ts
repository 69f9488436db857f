import { createApplicant, generateEmail } from '../../dev/fixtures/members';
import { signInWithEmail } from '../support/sign-in';
import { expect, test } from '../support/test';

test('a new identity applies and waits on the Pending screen', async ({ openApp }) => {
  const page = await openApp(null);
  await signInWithEmail(page, generateEmail());

  await page.getByLabel('Full name').fill('Nadia Newcomer');
  await page.getByLabel('Organization').fill('Levant Solar');
  await page.getByLabel('Why would you like to join?').fill('I was in the 2025 cohort.');
  await page.getByRole('checkbox', { name: 'I accept the community rules' }).click();
  await page.getByRole('button', { name: 'Send application' }).click();

  await expect(page.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible();
});

for (const path of ['/explore', '/fellows']) {
  test(`a link to ${path} opens the Pending screen for an applicant`, async ({ openApp }) => {
    const page = await openApp(await createApplicant('Wes Waiting'), path);

    await expect(page.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible();
    await expect(page.getByRole('tab')).toHaveCount(0);
  });
}
