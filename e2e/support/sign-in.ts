import type { Page } from '@playwright/test';

import { getLatestCode } from '../../dev/fixtures/server';

export async function requestSignInCode(page: Page, email: string) {
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

export async function enterEmailedCode(page: Page, email: string) {
  const input = page.getByLabel('6-digit code');
  await input.waitFor();
  await input.fill(await getLatestCode(email));
}

export async function signInWithEmail(page: Page, email: string) {
  await requestSignInCode(page, email);
  await enterEmailedCode(page, email);
}

/** Gives the page a platform authenticator that approves every prompt. */
export async function addVirtualAuthenticator(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

export async function signOut(page: Page) {
  await page.getByRole('tab', { name: /^Me\b/ }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Continue with email' }).waitFor();
}
