import AsyncStorage from '@react-native-async-storage/async-storage';

import type { NewSession } from '@/api/generated';
import { queryClient } from '@/api/query-client';
import type { Adapters } from '@/platform';

import { clearMemberData } from './member-data';
import { queueRevocation, sendRevocations } from './revocation';
import { getSessionToken, setSessionToken } from './token';
import { setViewer } from './viewer';

const TOKEN_KEY = 'sessionToken';
/** The iOS keychain survives an uninstall and AsyncStorage does not. */
const INSTALL_MARKER_KEY = 'porchlight.installed';

/** Rejects when secure storage is unreadable, as on a locked phone. That is not a sign-out. */
export async function restoreSession(adapters: Adapters): Promise<void> {
  const [token, installMarker] = await Promise.all([
    adapters.secureStorage.getItem(TOKEN_KEY),
    AsyncStorage.getItem(INSTALL_MARKER_KEY),
  ]);
  if (token && installMarker) {
    setSessionToken(token);
    return;
  }
  // Removes what a previous installation or an interrupted sign-out left behind.
  await clearSession(adapters);
  await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
}

export async function signIn(adapters: Adapters, { token, viewer }: NewSession): Promise<void> {
  await adapters.secureStorage.setItem(TOKEN_KEY, token);
  // A response to the previous member may have arrived after their session was cleared.
  queryClient.clear();
  setViewer(viewer);
  setSessionToken(token);
}

/** Resolves once the device is clear, without waiting for the server. */
export async function signOut(adapters: Adapters): Promise<void> {
  const { secureStorage, crashReports } = adapters;
  const token = getSessionToken();
  if (token) await queueRevocation(secureStorage, token).catch(crashReports.recordError);
  await clearSession(adapters);
  sendRevocations(secureStorage).catch(crashReports.recordError);
}

/** Forgets a session that the server no longer has, as after account deletion. */
export async function clearSession(adapters: Adapters): Promise<void> {
  setSessionToken(undefined);
  await adapters.secureStorage.removeItem(TOKEN_KEY).catch(adapters.crashReports.recordError);
  queryClient.clear();
  await clearMemberData(adapters);
}
