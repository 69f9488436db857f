import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('stores a value for this device only', async () => {
  await secureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'this-device-only',
  });
});

test('rejects a read of a locked keychain instead of reporting a missing value', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(secureStorage.getItem('key')).rejects.toThrow();
});
