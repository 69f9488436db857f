import AsyncStorage from '@react-native-async-storage/async-storage';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { registerSessionCleanup } from '@/stores/session';

import { Outbox, type OutboxEntry } from './outbox';

export type { OutboxEntry };

export const outbox = new Outbox(AsyncStorage);

registerSessionCleanup(() => outbox.clearEntries());

export function useOutboxEntries(threadId: string): OutboxEntry[] {
  return useStore(
    outbox.store,
    useShallow(({ entries }) => entries.filter((entry) => entry.threadId === threadId)),
  );
}

export function countUnsentMessages(): number {
  return outbox.store.getState().entries.length;
}
