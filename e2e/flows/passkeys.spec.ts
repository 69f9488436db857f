import { deletePasskey, getSecurityOverview } from '@/api/generated';

import { createMember } from '../../dev/fixtures/members';
import { addVirtualAuthenticator, signInWithEmail, signOut } from '../support/sign-in';
import { expect, test } from '../support/test';

async function acceptPasskeyOffer(page, member) {
  await addVirtualAuthenticator(page);
  await signInWithEmail(page, member.email);
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await page.getByText('Passkey added').waitFor();
}

test('a passkey added after an email sign-in signs in without an address', async ({ openApp }) => {
  const page = await openApp(null);
  await acceptPasskeyOffer(page, await createMember('Petra Passkey'));
  await signOut(page);

  await page.getByRole('button', { name: 'Sign in with a passkey' }).click();

  await page.getByRole('tab', { name: /^Me\b/ }).click();
  await expect(page.getByText('Petra Passkey')).toBeVisible();
});

test('a removed passkey falls back to email', async ({ openApp }) => {
  const member = await createMember('Rafa Removed');
  const page = await openApp(null);
  await acceptPasskeyOffer(page, member);
  await signOut(page);
  const { data } = await getSecurityOverview({ client: member.client });
  await deletePasskey({ client: member.client, path: { passkeyId: data.passkeys[0].id } });

  await page.getByRole('button', { name: 'Sign in with a passkey' }).click();

  await expect(page.getByText('That passkey is no longer linked to an account.')).toBeVisible();
});
