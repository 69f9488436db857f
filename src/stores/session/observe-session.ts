import { onlineManager } from '@tanstack/react-query';
import { isAxiosError } from 'axios';

import { hasErrorCode } from '@/api/api-error';
import { getViewerQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { client } from '@/api/generated/client.gen';
import { queryClient } from '@/api/query-client';
import type { Adapters } from '@/platform';

import { clearMemberData } from './member-data';
import { sendRevocations } from './revocation';
import { clearSession } from './session';
import { getSessionToken } from './token';

/** Asks the server for the viewer's status. A revoked session signs the app out. */
export function refreshViewer(): Promise<void> {
  return queryClient.refetchQueries({ queryKey: getViewerQueryKey() }, { cancelRefetch: false });
}

/** A late response to an earlier session's request must not end the current one. */
function isFromCurrentSession(error: unknown): boolean {
  return isAxiosError(error) && error.config?.headers.Authorization === `Bearer ${getSessionToken()}`;
}

async function handleAccessError(adapters: Adapters, error: unknown): Promise<void> {
  if (hasErrorCode(error, 'unauthenticated')) {
    await clearSession(adapters);
  } else if (hasErrorCode(error, 'access_not_granted')) {
    await refreshViewer();
    await clearMemberData(adapters);
  } else if (hasErrorCode(error, 'admin_required')) {
    await refreshViewer();
  }
}

/** Keeps the device and the server in agreement about the session. Returns the unsubscribe function. */
export function observeSession(adapters: Adapters): () => void {
  const interceptorId = client.instance.interceptors.response.use(undefined, (error: unknown) => {
    if (isFromCurrentSession(error)) void handleAccessError(adapters, error);
    throw error;
  });

  function handleOnlineChange(isOnline: boolean) {
    if (isOnline) sendRevocations(adapters.secureStorage).catch(adapters.crashReports.recordError);
  }
  handleOnlineChange(onlineManager.isOnline());
  const unsubscribe = onlineManager.subscribe(handleOnlineChange);

  return () => {
    client.instance.interceptors.response.eject(interceptorId);
    unsubscribe();
  };
}
