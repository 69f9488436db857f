import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from '@/api';
import { OverlayHost } from '@/components/overlay/OverlayHost';
import { type Adapters, AdaptersContext } from '@/platform';
import { ThemeProvider } from '@/theme';

export function AppProviders({ adapters, children }: PropsWithChildren<{ adapters: Adapters }>) {
  const { useFontScale } = adapters.display;
  const systemFontScale = useFontScale();

  return (
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider systemFontScale={systemFontScale}>
                {children}
                <OverlayHost />
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </AdaptersContext>
  );
}
