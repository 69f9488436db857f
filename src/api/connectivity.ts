import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { buildApiUrl } from './client';

/** Makes stale queries refetch when the network returns or the app enters the foreground. */
export function observeDeviceState(): void {
  NetInfo.configure({
    reachabilityUrl: buildApiUrl('/healthz'),
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });
  onlineManager.setEventListener((setOnline) =>
    // Both values are null until they are known.
    NetInfo.addEventListener((state) =>
      setOnline(state.isConnected !== false && state.isInternetReachable !== false),
    ),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active');
      // iOS reports no network change to an app in the background.
      if (state === 'active') void NetInfo.refresh();
    });
    return () => subscription.remove();
  });
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
