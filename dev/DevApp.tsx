import { View } from 'react-native';

import { App } from '@/App';
import type { Adapters } from '@/platform';

import { FakeNotificationCenter } from './adapters/fake-notifications';
import { apiUrl, isBrowser, isLoginPanelHidden } from './environment';
import { LoginPanel } from './logins/LoginPanel';

// Only one module may be evaluated: the native modules throw on import in a browser.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const adapters: Adapters = (isBrowser ? require('./adapters/browser') : require('./adapters/phone')).adapters;

export function DevApp() {
  return (
    <View style={{ flex: 1 }}>
      <App apiUrl={apiUrl} adapters={adapters} />
      {isBrowser && <FakeNotificationCenter />}
      {!isLoginPanelHidden && <LoginPanel adapters={adapters} />}
    </View>
  );
}
