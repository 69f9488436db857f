import type { SecureStorageAdapter } from '@/platform/secure-storage';

export const fakeSecureStorage: SecureStorageAdapter = {
  getItem: async (key) => localStorage.getItem(`secure:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure:${key}`),
};
