import type { SecureStorageAdapter } from '@/platform/secure-storage';

export function createFakeSecureStorage(): SecureStorageAdapter {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}
