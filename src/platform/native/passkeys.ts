import { create, get, isSupported } from 'react-native-passkeys';

import type { PasskeysAdapter, WebAuthnJson } from '../passkeys';

/** The library names the outcome in the error's `code` on iOS and in its `message` on Android. */
function isNoCredentialError(error: unknown): boolean {
  const { code, message } = error as { code?: string; message?: string };
  return /cancel|NoCredentials/i.test(`${code} ${message}`);
}

async function resolveCredential(request: Promise<object | null>): Promise<WebAuthnJson | null> {
  try {
    const credential = await request;
    return credential && { ...credential };
  } catch (error) {
    if (isNoCredentialError(error)) return null;
    throw error;
  }
}

export const passkeys: PasskeysAdapter = {
  isSupported,
  createCredential: (options) => resolveCredential(create(options as Parameters<typeof create>[0])),
  getCredential: (options) => resolveCredential(get(options as Parameters<typeof get>[0])),
};
