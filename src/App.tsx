import { focusManager } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppProviders } from '@/AppProviders';
import { resetOverlays } from '@/components/overlay/overlay-store';
import { resetLocaleCache } from '@/lib/format';
import type { Adapters } from '@/platform';
import { ErrorBoundary } from '@/startup/ErrorBoundary';
import { Startup } from '@/startup/Startup';
import { registerSessionCleanup } from '@/stores/session';

void SplashScreen.preventAutoHideAsync();
registerSessionCleanup(resetOverlays);

interface AppProps {
  apiUrl: string;
  adapters: Adapters;
}

export function App({ apiUrl, adapters }: AppProps) {
  // The time zone and the clock format can change while the app is in the background.
  useEffect(() => focusManager.subscribe(resetLocaleCache), []);

  return (
    <AppProviders adapters={adapters}>
      <ErrorBoundary onError={adapters.crashReports.recordError}>
        <Startup apiUrl={apiUrl} />
      </ErrorBoundary>
    </AppProviders>
  );
}
