/** Stores a text of any length in secure storage, where a value over about 2,048 bytes can be refused. */
import type { SecureStorageAdapter } from '@/platform/secure-storage';

/** A code point takes at most 4 bytes of UTF-8. */
const CHUNK_PATTERN = /[\s\S]{1,500}/gu;

async function readChunks(storage: SecureStorageAdapter, key: string) {
  const chunks: string[] = [];
  for (;;) {
    const chunk = await storage.getItem(`${key}.${chunks.length}`);
    if (chunk === null) return chunks;
    chunks.push(chunk);
  }
}

export async function readChunkedText(storage: SecureStorageAdapter, key: string) {
  return (await readChunks(storage, key)).join('');
}

/** An empty text removes the key. The write is not atomic, and calls for one key must not overlap. */
export async function writeChunkedText(storage: SecureStorageAdapter, key: string, text: string) {
  const storedChunks = await readChunks(storage, key);
  const chunks = text.match(CHUNK_PATTERN) ?? [];
  for (const [index, chunk] of chunks.entries()) {
    if (chunk !== storedChunks[index]) await storage.setItem(`${key}.${index}`, chunk);
  }
  // Last to first, so that an interruption leaves no chunk behind a gap, where it would never be removed.
  for (let index = storedChunks.length - 1; index >= chunks.length; index--) {
    await storage.removeItem(`${key}.${index}`);
  }
}
