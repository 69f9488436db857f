import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { PasskeysAdapter } from '@/platform/passkeys';
import { getSessionToken } from '@/stores/session';
import { apiMock, buildErrorBody, buildViewer, createFakeAdapters, renderScreen } from '@/testing';

import { WelcomeScreen } from './WelcomeScreen';

async function pressPasskeyButton(overrides: Partial<PasskeysAdapter>) {
  apiMock.onPost('/auth/passkey-challenges').reply(201, { options: { challenge: 'challenge' } });
  const passkeys = { ...createFakeAdapters().passkeys, ...overrides };
  const result = renderScreen(WelcomeScreen, { viewer: null, adapters: { passkeys } });
  await userEvent.press(screen.getByRole('button', { name: 'Sign in with a passkey' }));
  return result;
}

test('signs in with a passkey', async () => {
  apiMock.onPost('/auth/passkey-sessions').reply(201, { token: 'new-token', viewer: buildViewer() });

  await pressPasskeyButton({ getCredential: async () => ({ id: 'known' }) });

  await waitFor(() => expect(getSessionToken()).toBe('new-token'));
});

test.each([
  ['unsupported', { isSupported: () => false }, 'doesn’t support passkeys'],
  ['cancelled', { getCredential: async () => null }, 'No passkey was used'],
  ['unknown', { getCredential: async () => ({ id: 'removed' }) }, 'no longer linked'],
  ['broken', { getCredential: () => Promise.reject(new Error('NotConfigured')) }, 'didn’t work'],
])('falls back to email when the passkey is %s', async (_, passkeys, expectedReason) => {
  apiMock.onPost('/auth/passkey-sessions').reply(401, buildErrorBody('unknown_passkey'));

  const { onNavigate } = await pressPasskeyButton(passkeys);

  const expectedParams = { fallbackReason: expect.stringContaining(expectedReason) };
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('SignInEmail', expectedParams));
});
