import { create } from 'zustand';

const useTokenStore = create<{ token?: string }>(() => ({}));

/** Undefined while nobody is signed in. */
export function useSessionToken(): string | undefined {
  return useTokenStore((state) => state.token);
}

export function getSessionToken(): string | undefined {
  return useTokenStore.getState().token;
}

export function setSessionToken(token: string | undefined): void {
  useTokenStore.setState({ token });
}
