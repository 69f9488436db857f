import { hasErrorCode } from '@/api/api-error';
import { deleteCurrentSession } from '@/api/generated';
import type { SecureStorageAdapter } from '@/platform/secure-storage';

const STORAGE_KEY = 'tokensToRevoke';

async function readTokens(storage: SecureStorageAdapter): Promise<string[]> {
  return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]') as string[];
}

function writeTokens(storage: SecureStorageAdapter, tokens: string[]): Promise<void> {
  return tokens.length > 0
    ? storage.setItem(STORAGE_KEY, JSON.stringify(tokens))
    : storage.removeItem(STORAGE_KEY);
}

/** Remembers a signed-out token until the server has revoked it, so that sign-out works offline. */
export async function queueRevocation(storage: SecureStorageAdapter, token: string): Promise<void> {
  await writeTokens(storage, [...(await readTokens(storage)), token]);
}

/** Leaves a token queued when the server cannot be reached. */
export async function sendRevocations(storage: SecureStorageAdapter): Promise<void> {
  for (const token of await readTokens(storage)) {
    try {
      await deleteCurrentSession({ auth: token });
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) return;
    }
    const remainingTokens = (await readTokens(storage)).filter((queued) => queued !== token);
    await writeTokens(storage, remainingTokens);
  }
}
