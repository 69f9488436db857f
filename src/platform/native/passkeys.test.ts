import { create, get } from 'react-native-passkeys';

import { passkeys } from './passkeys';

jest.mock('react-native-passkeys', () => ({
  create: jest.fn(async () => ({ id: 'credential-id' })),
  get: jest.fn(),
}));

const options = { challenge: 'Y2hhbGxlbmdl' };

test('relays the options and the new credential unchanged', async () => {
  expect(await passkeys.createCredential(options)).toEqual({ id: 'credential-id' });
  expect(create).toHaveBeenCalledWith(options);
});

test.each([
  [
    'a cancellation on iOS',
    Object.assign(new Error('The operation couldn’t be completed.'), { code: 'ERR_USER_CANCELLED' }),
  ],
  ['a cancellation on Android', new Error('UserCancelled')],
  ['an Android device without a passkey', new Error('NoCredentials')],
])('resolves to null for %s', async (_, error) => {
  jest.mocked(get).mockRejectedValue(error);

  expect(await passkeys.getCredential(options)).toBeNull();
});

test('rejects with any other failure', async () => {
  jest.mocked(get).mockRejectedValue(new Error('NotConfigured'));

  await expect(passkeys.getCredential(options)).rejects.toThrow('NotConfigured');
});
