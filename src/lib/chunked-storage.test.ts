import { createFakeSecureStorage } from '@/testing/fake-secure-storage';

import { readChunkedText, writeChunkedText } from './chunked-storage';

const longText = '🔑'.repeat(2300);

test('reads back a text that spans several values', async () => {
  const storage = createFakeSecureStorage();

  await writeChunkedText(storage, 'key', longText);

  expect(await readChunkedText(storage, 'key')).toBe(longText);
});

test('keeps each value within 2,048 bytes', async () => {
  const storage = createFakeSecureStorage();
  const setItem = jest.spyOn(storage, 'setItem');

  await writeChunkedText(storage, 'key', longText);

  const byteCounts = setItem.mock.calls.map(([, value]) => new TextEncoder().encode(value).length);
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(2048);
});

test('a shorter text leaves nothing of the longer one', async () => {
  const storage = createFakeSecureStorage();
  await writeChunkedText(storage, 'key', longText);

  await writeChunkedText(storage, 'key', 'short');

  expect(await readChunkedText(storage, 'key')).toBe('short');
});
