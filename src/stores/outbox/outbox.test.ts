import AsyncStorage from '@react-native-async-storage/async-storage';

import { clearSession } from '@/stores/session';
import { createFakeAdapters } from '@/testing/fake-adapters';

import { outbox as sessionOutbox } from '.';
import { Outbox } from './outbox';

function buildEntry(text: string) {
  return { threadId: 'thread-id', text, clientId: text, createdAt: '2027-03-01T12:00:00Z' };
}

async function readStoredTexts() {
  const outbox = new Outbox(AsyncStorage);
  await outbox.restoreEntries();
  return outbox.store.getState().entries.map((entry) => entry.text);
}

test('an entry added before the restore keeps the stored ones', async () => {
  await new Outbox(AsyncStorage).addEntry(buildEntry('first'));

  await new Outbox(AsyncStorage).addEntry(buildEntry('second'));

  expect(await readStoredTexts()).toEqual(['first', 'second']);
});

test('a failed write rejects and does not stop the next', async () => {
  const outbox = new Outbox(AsyncStorage);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));

  await expect(outbox.addEntry(buildEntry('first'))).rejects.toThrow('disk is full');
  await outbox.addEntry(buildEntry('second'));

  expect(await readStoredTexts()).toEqual(['second']);
});

test('the end of the session empties the outbox', async () => {
  await sessionOutbox.addEntry(buildEntry('first'));

  await clearSession(createFakeAdapters());

  expect(await readStoredTexts()).toEqual([]);
});
