import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import type { Viewer } from '@/api/generated';
import { AppProviders } from '@/AppProviders';
import { navigationRef } from '@/navigation/navigation-ref';
import type { Adapters } from '@/platform';
import { setSessionToken } from '@/stores/session/token';
import { setViewer, ViewerContext } from '@/stores/session/viewer';

import { buildViewer } from './builders';
import { createFakeAdapters } from './fake-adapters';

const Stack = createNativeStackNavigator();

interface RenderOptions {
  params?: object;
  /** Overrides of an approved member's fields, or null for a signed-out device. */
  viewer?: Partial<Viewer> | null;
  adapters?: Partial<Adapters>;
}

function PreviousScreen() {
  return null;
}

/**
 * Renders a screen inside the app's providers, above a route named `Previous`. Navigation to any other
 * route calls the returned `onNavigate(name, params)` instead.
 */
export function renderScreen<Props>(Component: ComponentType<Props>, options: RenderOptions = {}) {
  const adapters = { ...createFakeAdapters(), ...options.adapters };
  const onNavigate = jest.fn();
  const viewer = options.viewer === null ? undefined : buildViewer(options.viewer);
  if (viewer) {
    setViewer(viewer);
    setSessionToken('test-token');
  }

  const result = render(
    <AppProviders adapters={adapters}>
      <ViewerContext value={viewer}>
        <NavigationContainer
          ref={navigationRef}
          initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params: options.params }] }}
          onUnhandledAction={({ payload }: { payload?: { name?: string; params?: object } }) =>
            onNavigate(payload?.name, payload?.params)
          }
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Previous" component={PreviousScreen} />
            <Stack.Screen name="Subject" component={Component as ComponentType} />
          </Stack.Navigator>
        </NavigationContainer>
      </ViewerContext>
    </AppProviders>,
  );
  return { ...result, adapters, onNavigate, getRouteName: () => navigationRef.getCurrentRoute()?.name };
}
