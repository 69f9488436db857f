/** Encrypted storage for small values. A key may hold letters, digits, `.`, `-` and `_`. */
export interface SecureStorageAdapter {
  /** Resolves to null for a missing key. Rejects when the storage is locked. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
