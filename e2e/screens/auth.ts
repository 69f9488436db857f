import { deletePasskey, getSecurityOverview } from '@/api/generated';

import { generateEmail } from '../../dev/fixtures/members';
import { respondWithError } from '../support/network';
import { defineScreens } from '../support/screens';
import { addVirtualAuthenticator, requestSignInCode, signInWithEmail } from '../support/sign-in';

async function enterCode(page, code) {
  await requestSignInCode(page, generateEmail().slice(-20));
  await page.getByLabel('6-digit code').fill(code);
}

/** Reopens the app with changes to the viewer's record, which leaves the seed as it is. */
async function overrideViewer(page, overrides) {
  await page.route('**/me', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  });
  await page.reload();
}

async function openBlankApplication(page) {
  await overrideViewer(page, {
    name: '',
    organization: '',
    applicationReason: undefined,
    appliedAt: undefined,
  });
  await page.getByRole('heading', { name: 'Apply to join' }).waitFor();
}

defineScreens('auth', [
  { name: 'welcome', member: null, path: '/' },
  {
    name: 'sign-in-email',
    member: null,
    path: '/',
    prepare: (page) => page.getByRole('button', { name: 'Continue with email' }).click(),
  },
  {
    name: 'sign-in-unreachable',
    member: null,
    path: '/',
    prepare: async (page) => {
      await page.route('**/auth/codes', (route) => route.abort());
      await requestSignInCode(page, 'ines@example.org');
    },
  },
  {
    name: 'sign-in-unknown-passkey',
    member: null,
    path: '/',
    prepare: async (page) => {
      await page.route('**/auth/passkey-challenges', respondWithError(401, 'unknown_passkey'));
      await page.getByRole('button', { name: 'Sign in with a passkey' }).click();
    },
  },
  { name: 'sign-in-code', member: null, path: '/', prepare: (page) => enterCode(page, '0042') },
  { name: 'sign-in-wrong-code', member: null, path: '/', prepare: (page) => enterCode(page, '004217') },
  {
    name: 'passkey-offer',
    member: null,
    path: '/',
    prepare: async (page) => {
      await signInWithEmail(page, 'noah@example.org');
      await page.getByRole('button', { name: 'Not now' }).waitFor();
    },
  },
  { name: 'application', member: 'sara', path: '/', prepare: openBlankApplication },
  {
    name: 'application-errors',
    member: 'sara',
    path: '/',
    prepare: async (page) => {
      await openBlankApplication(page);
      await page.getByRole('button', { name: 'Send application' }).click();
      await page.getByText('Accept the rules to apply.').scrollIntoViewIfNeeded();
    },
  },
  { name: 'application-pending', member: 'sara', path: '/', states: ['offline'] },
  {
    name: 'application-edit',
    member: 'sara',
    path: '/',
    prepare: (page) => page.getByRole('button', { name: 'Edit application' }).click(),
  },
  { name: 'application-rejected', member: 'victor', path: '/' },
  { name: 'member-suspended', member: 'marcus', path: '/' },
  {
    name: 'profile-setup',
    member: 'noah',
    path: '/',
    prepare: async (page) => {
      await overrideViewer(page, {
        name: '',
        organization: '',
        bio: '',
        place: undefined,
        photoKey: undefined,
      });
      await page.getByRole('heading', { name: 'Welcome to Porchlight' }).waitFor();
    },
  },
  { name: 'security', member: 'ines', path: '/security', states: ['loading', 'error', 'offline'] },
  {
    name: 'security-with-passkey',
    member: 'ines',
    path: '/security',
    prepare: async (page, { client }) => {
      await addVirtualAuthenticator(page);
      await page.getByRole('button', { name: 'Add a passkey' }).click();
      await page.getByText('Passkey added').waitFor();
      const { data } = await getSecurityOverview({ client });
      await deletePasskey({ client, path: { passkeyId: data.passkeys[0].id } });
    },
  },
  { name: 'change-email', member: 'ines', path: '/security/email' },
  {
    name: 'change-email-code',
    member: 'ines',
    path: '/security/email',
    prepare: async (page) => {
      await page.getByLabel('New email').fill(generateEmail().slice(-20));
      await page.getByRole('button', { name: 'Send code' }).click();
      await page.getByLabel('6-digit code').waitFor();
    },
  },
  {
    name: 'crash',
    member: 'sara',
    path: '/',
    prepare: async (page) => {
      await overrideViewer(page, { community: null });
      await page.getByRole('button', { name: 'Restart Porchlight' }).waitFor();
    },
  },
]);
