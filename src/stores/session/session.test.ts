import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { queryClient } from '@/api';
import { createSession, getViewer, searchPlaces } from '@/api/generated';
import type { Adapters } from '@/platform';
import { apiMock, buildErrorBody, buildViewer, createFakeAdapters } from '@/testing';

import { getSessionToken, registerSessionCleanup, signIn, signOut } from '.';
import { observeSession } from './observe-session';
import { restoreSession } from './session';

const cachedQueryKey = [{ _id: 'listThreads' }];
const cleanup = jest.fn();
registerSessionCleanup(cleanup);

let adapters: Adapters;

beforeEach(() => {
  adapters = createFakeAdapters();
});

describe('restoreSession', () => {
  beforeEach(() => adapters.secureStorage.setItem('sessionToken', 'stored-token'));

  test('restores the stored token', async () => {
    await AsyncStorage.setItem('porchlight.installed', 'true');

    await restoreSession(adapters);

    expect(getSessionToken()).toBe('stored-token');
  });

  test('deletes a token left by a previous installation', async () => {
    await restoreSession(adapters);

    expect(await adapters.secureStorage.getItem('sessionToken')).toBeNull();
  });

  test('clears nothing when secure storage is locked', async () => {
    jest.spyOn(adapters.secureStorage, 'getItem').mockRejectedValue(new Error('locked'));

    await expect(restoreSession(adapters)).rejects.toThrow('locked');

    expect(cleanup).not.toHaveBeenCalled();
  });
});

test('signing in discards data that was cached after the previous sign-out', async () => {
  queryClient.setQueryData(cachedQueryKey, { items: [] });

  await signIn(adapters, { token: 'next-token', viewer: buildViewer() });

  expect(queryClient.getQueryData(cachedQueryKey)).toBeUndefined();
});

describe('an established session', () => {
  let stopObserving: () => void;

  beforeEach(async () => {
    stopObserving = observeSession(adapters);
    await signIn(adapters, { token: 'first-token', viewer: buildViewer() });
    queryClient.setQueryData(cachedQueryKey, { items: [] });
  });

  afterEach(() => stopObserving());

  async function receiveError(status: number, code: 'unauthenticated' | 'access_not_granted') {
    apiMock.onGet('/places?q=lisbon').reply(status, buildErrorBody(code));
    await expect(searchPlaces({ query: { q: 'lisbon' } })).rejects.toThrow();
    await waitFor(() => expect(cleanup).toHaveBeenCalled());
  }

  describe.each([
    ['sign-out', () => signOut(adapters)],
    ['a 401', () => receiveError(401, 'unauthenticated')],
    ['access_not_granted', () => receiveError(403, 'access_not_granted')],
  ])('after %s', (_, endAccess) => {
    beforeEach(async () => {
      await AsyncStorage.setItem('porchlight.queryCache', 'cached data');
      await endAccess();
    });

    test('has no cached queries', () => {
      expect(queryClient.getQueryData(cachedQueryKey)).toBeUndefined();
    });

    test('has no stored cache', async () => {
      expect(await AsyncStorage.getItem('porchlight.queryCache')).toBeNull();
    });

    test('has no cached images', () => {
      expect(Image.clearDiskCache).toHaveBeenCalled();
    });

    test('has run the registered cleanups', () => {
      expect(cleanup).toHaveBeenCalledWith(adapters);
    });
  });

  test('ends on a 401', async () => {
    await receiveError(401, 'unauthenticated');

    expect(await adapters.secureStorage.getItem('sessionToken')).toBeNull();
  });

  test('continues after access_not_granted', async () => {
    await receiveError(403, 'access_not_granted');

    expect(getSessionToken()).toBe('first-token');
  });

  test('continues after a wrong code', async () => {
    apiMock.onPost('/auth/sessions').reply(401, buildErrorBody('wrong_code'));

    await expect(createSession({ body: { email: 'a@example.org', code: '000000' } })).rejects.toThrow();

    expect(getSessionToken()).toBe('first-token');
  });

  test('ignores a late 401 for the previous session', async () => {
    apiMock.onGet('/me').reply(async () => {
      await signIn(adapters, { token: 'second-token', viewer: buildViewer() });
      return [401, buildErrorBody('unauthenticated')];
    });

    await expect(getViewer()).rejects.toThrow();

    expect(getSessionToken()).toBe('second-token');
  });

  test('ends on sign-out even if a cleanup fails', async () => {
    cleanup.mockRejectedValueOnce(new Error('disk full'));

    await signOut(adapters);

    expect(await adapters.secureStorage.getItem('sessionToken')).toBeNull();
  });

  test('is revoked on reconnect after an offline sign-out', async () => {
    onlineManager.setOnline(false);
    apiMock.onDelete('/auth/sessions/current').networkErrorOnce();
    apiMock.onDelete('/auth/sessions/current').reply(204);
    await signOut(adapters);
    await waitFor(() => expect(apiMock.history.delete).toHaveLength(1));

    onlineManager.setOnline(true);

    await waitFor(() => expect(apiMock.history.delete[1]?.headers?.Authorization).toBe('Bearer first-token'));
  });
});
