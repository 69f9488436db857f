import { create } from 'zustand';

/** `threadId` is set while that thread's screen is on top and the app is in the foreground. */
export const useOpenThreadStore = create<{ threadId?: string }>(() => ({}));

export function getOpenThreadId(): string | undefined {
  return useOpenThreadStore.getState().threadId;
}
