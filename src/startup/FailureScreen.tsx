import * as SplashScreen from 'expo-splash-screen';
import { type ComponentProps, useEffect } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';

/** Fills the app when there is no navigator to show. */
export function FailureScreen(props: ComponentProps<typeof EmptyState>) {
  useEffect(() => SplashScreen.hide(), []);

  return (
    <Screen offlineMessage="No connection.">
      <ScrollContent>
        <EmptyState {...props} />
      </ScrollContent>
    </Screen>
  );
}
