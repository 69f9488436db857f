import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { PaletteName } from './colors';
import type { TextSize } from './tokens';

export type ColorMode = 'system' | PaletteName;

type AppearanceState = {
  colorMode: ColorMode;
  textSize: TextSize;
  isLoaded: boolean;
  setColorMode: (colorMode: ColorMode) => void;
  setTextSize: (textSize: TextSize) => void;
};

/** Appearance belongs to the device, so it survives sign-out. */
export const useAppearanceStore = create<AppearanceState>()(
  persist(
    (set) => ({
      colorMode: 'system',
      textSize: 'medium',
      isLoaded: false,
      setColorMode: (colorMode) => set({ colorMode }),
      setTextSize: (textSize) => set({ textSize }),
    }),
    {
      name: 'porchlight.appearance',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ colorMode, textSize }) => ({ colorMode, textSize }),
      // Also runs when the read fails, in which case the defaults apply.
      onRehydrateStorage: () => (): void => {
        useAppearanceStore.setState({ isLoaded: true });
      },
    },
  ),
);

export function useIsAppearanceLoaded() {
  return useAppearanceStore((state) => state.isLoaded);
}
