import Constants from 'expo-constants';
import { Platform } from 'react-native';

export const isBrowser = Platform.OS === 'web';

/** Browser tests set these per device. */
function getBrowserSetting(name: 'apiUrl' | 'hidePanel'): string | null {
  return isBrowser ? localStorage.getItem(`porchlight.dev.${name}`) : null;
}

const host = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];

/** The Go dev entry runs on the machine that served this bundle. */
export const apiUrl =
  getBrowserSetting('apiUrl') ?? `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 8080}`;

export const isLoginPanelHidden = getBrowserSetting('hidePanel') !== null;
