import * as SplashScreen from 'expo-splash-screen';

import { AppProviders } from '@/AppProviders';
import type { Adapters } from '@/platform';
import { Startup } from '@/startup/Startup';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  apiUrl: string;
  adapters: Adapters;
}

export function App({ apiUrl, adapters }: AppProps) {
  return (
    <AppProviders adapters={adapters}>
      <Startup apiUrl={apiUrl} />
    </AppProviders>
  );
}
