import { useQuery } from '@tanstack/react-query';

import { getErrorMessage } from '@/api';
import { getViewerOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useConfirmedSignOut } from '@/hooks/use-confirmed-sign-out';
import { RootNavigator } from '@/navigation/RootNavigator';
import { useSessionToken } from '@/stores/session';
import { useIsAppearanceLoaded } from '@/theme';

import { FailureScreen } from './FailureScreen';
import { LaunchScreen } from './LaunchScreen';
import { useRestoredSession } from './use-restored-session';

/** Opens on the cached viewer, and waits for the server only when there is none. */
function ViewerLoader() {
  const isSignedIn = useSessionToken() !== undefined;
  const signOut = useConfirmedSignOut();
  // Always stale, so that each launch and each return to the foreground picks up a change of status.
  const {
    data: viewer,
    error,
    refetch,
  } = useQuery({ ...getViewerOptions(), enabled: isSignedIn, staleTime: 0 });

  if (!isSignedIn) return <RootNavigator />;
  if (viewer) return <RootNavigator viewer={viewer} />;
  if (!error) return <LaunchScreen />;
  return (
    <FailureScreen
      icon="cloud-offline-outline"
      title="We couldn’t load your account"
      message={getErrorMessage(error)}
      action={{ label: 'Try again', onPress: () => refetch() }}
      secondaryAction={{ label: 'Sign out', onPress: signOut }}
    />
  );
}

export function Startup({ apiUrl }: { apiUrl: string }) {
  const { status, retry } = useRestoredSession(apiUrl);
  const isAppearanceLoaded = useIsAppearanceLoaded();

  if (status === 'restoring' || !isAppearanceLoaded) return <LaunchScreen />;
  if (status === 'restored') return <ViewerLoader />;
  return (
    <FailureScreen
      icon="lock-closed-outline"
      title="We couldn’t read your sign-in"
      message="Unlock your phone, then try again."
      action={{ label: 'Try again', onPress: retry }}
    />
  );
}
