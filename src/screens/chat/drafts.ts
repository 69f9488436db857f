import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { registerSessionCleanup } from '@/stores/session';

/** Typed text by thread ID. No component subscribes to it, so typing re-renders only the composer. */
const drafts = createStore<Record<string, string | undefined>>()(
  persist(() => ({}), { name: 'porchlight.chatDrafts', storage: createJSONStorage(() => AsyncStorage) }),
);

registerSessionCleanup(() => drafts.setState({}, true));

export function getDraft(threadId: string): string | undefined {
  return drafts.getState()[threadId];
}

export function saveDraft(threadId: string, text: string): void {
  drafts.setState({ [threadId]: text || undefined });
}
