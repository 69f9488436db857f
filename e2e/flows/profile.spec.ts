import { findPlace } from '../../dev/fixtures/listings';
import { createMember, generateEmail, signIn } from '../../dev/fixtures/members';
import { saveProfile } from '../../dev/fixtures/profiles';
import { grantAdmin } from '../../dev/fixtures/server';
import { pickPhotos } from '../support/photos';
import { expect, test } from '../support/test';

test('a member completes their profile, and a fellow finds it without typing accents', async ({
  openApp,
}) => {
  const member = await createMember('José Żurawski');
  const page = await openApp(member, `/members/${member.id}`);
  await page.getByRole('button', { name: /Add a photo and your city/ }).click();
  await pickPhotos(page, ['hike-1'], 'Add a photo');
  await page.getByRole('button', { name: /^City/ }).click();
  await page.getByRole('searchbox', { name: 'Search cities and towns' }).fill('lodz');
  await page.getByRole('button', { name: 'Łódź, Poland' }).first().click();
  await page.getByRole('textbox', { name: 'Bio' }).fill('I restore old looms.');
  await page.getByRole('textbox', { name: 'LinkedIn' }).fill('pl.linkedin.com/in/example?utm_source=share');
  await page.getByRole('button', { name: 'Save profile' }).click();
  await expect(page.getByRole('link', { name: 'LinkedIn' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Add / })).toHaveCount(0);

  const fellowPage = await openApp(await createMember('Nadia Brook'), '/fellows');
  await fellowPage.getByRole('searchbox').fill('lodz jose');
  await expect(fellowPage.getByText('Community Admin')).toHaveCount(0);
  await fellowPage.getByText('José Żurawski').click();
  await expect(fellowPage.getByText('I restore old looms.')).toBeVisible();
});

test('a hidden city leaves the preview, the profile and the search', async ({ openApp }) => {
  const member = await createMember('Sigrid Aune');
  await saveProfile(member, { bio: 'I count seabirds.', placeId: (await findPlace(member, 'Tromsø')).id });
  const page = await openApp(member, '/privacy');
  await expect(page.getByText('Tromsø')).toBeVisible();

  const response = page.waitForResponse((candidate) => candidate.request().method() === 'PATCH');
  await page.getByRole('switch', { name: 'Show my city' }).click();
  await response;

  await expect(page.getByText('Tromsø')).toHaveCount(0);
  const fellowPage = await openApp(await createMember('Peter Lang'), `/members/${member.id}`);
  await expect(fellowPage.getByText('I count seabirds.')).toBeVisible();
  await expect(fellowPage.getByText('Tromsø')).toHaveCount(0);
  await fellowPage.goto('/fellows');
  await fellowPage.getByRole('searchbox').fill('sigrid tromso');
  await expect(fellowPage.getByText('No fellows match')).toBeVisible();
});

test('the first admin gives their name before the tabs open', async ({ openApp }) => {
  const email = generateEmail();
  await grantAdmin(email);
  const page = await openApp(await signIn(email));

  await page.getByRole('textbox', { name: 'Name' }).fill('Freya Holm');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('tab', { name: 'Fellows' })).toBeVisible();
});
