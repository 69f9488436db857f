import { useSyncExternalStore } from 'react';

import type { DisplayAdapter } from '@/platform/display';

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

function getFontScale(): number {
  return Number(localStorage.getItem('porchlight.dev.fontScale') ?? 1);
}

/** A browser has no system text size, so screenshots set one in localStorage. */
export const fakeDisplay: DisplayAdapter = {
  useFontScale: () => useSyncExternalStore(subscribeToResize, getFontScale),
};
