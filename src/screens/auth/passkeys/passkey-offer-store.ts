import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { registerSessionCleanup } from '@/stores/session';

/** Persisted, because an applicant's offer waits until their approval. */
export const usePasskeyOfferStore = create(
  persist(() => ({ isDue: false }), {
    name: 'porchlight.passkeyOffer',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function schedulePasskeyOffer(): void {
  usePasskeyOfferStore.setState({ isDue: true });
}

export function dismissPasskeyOffer(): void {
  usePasskeyOfferStore.setState({ isDue: false });
}

registerSessionCleanup(dismissPasskeyOffer);
