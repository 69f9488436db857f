import { useQuery } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { getViewerOptions } from '@/api/generated/@tanstack/react-query.gen';
import { RootNavigator } from '@/navigation/RootNavigator';
import { useSessionToken } from '@/stores/session';

import { useRestoredSession } from './use-restored-session';

function ViewerLoader() {
  const isSignedIn = useSessionToken() !== undefined;
  // Always stale, so that each launch and each return to the foreground picks up a change of status.
  const { data: viewer } = useQuery({ ...getViewerOptions(), enabled: isSignedIn, staleTime: 0 });

  if (!isSignedIn) return <RootNavigator />;
  return viewer ? <RootNavigator viewer={viewer} /> : null;
}

/** Keeps the splash screen up until the stored session is known. */
export function Startup({ apiUrl }: { apiUrl: string }) {
  const { status } = useRestoredSession(apiUrl);

  useEffect(() => {
    if (status !== 'restoring') SplashScreen.hide();
  }, [status]);

  return status === 'restored' ? <ViewerLoader /> : null;
}
