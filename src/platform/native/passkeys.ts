import { create, get, isSupported } from 'react-native-passkeys';

import type { PasskeysAdapter, WebAuthnJson } from '../passkeys';

/** The library reports these outcomes only in an error's text, which differs between iOS and Android. */
const NO_CREDENTIAL_PATTERN = /cancel|NoCredentials/i;

async function resolveCredential(request: Promise<object | null>): Promise<WebAuthnJson | null> {
  try {
    const credential = await request;
    return credential && { ...credential };
  } catch (error) {
    if (NO_CREDENTIAL_PATTERN.test(String(error))) return null;
    throw error;
  }
}

export const passkeys: PasskeysAdapter = {
  isSupported,
  createCredential: (options) => resolveCredential(create(options as Parameters<typeof create>[0])),
  getCredential: (options) => resolveCredential(get(options as Parameters<typeof get>[0])),
};
