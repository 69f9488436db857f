import { View } from 'react-native';
import { create } from 'zustand';

import type { NotificationPermission, NotificationsAdapter } from '@/platform/notifications';
import type { PushPayload } from '@/platform/push';

import { FakeNotificationBanner } from './FakeNotificationBanner';

const PERMISSION_KEY = 'porchlight.dev.notificationPermission';

const useBannerStore = create<{ payload?: PushPayload; openPath?: (path: string) => void }>(() => ({}));

function readPermission() {
  return (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as NotificationPermission;
}

function hideBanner() {
  useBannerStore.setState({ payload: undefined });
}

export const fakeNotifications: NotificationsAdapter = {
  getPermission: async () => readPermission(),
  requestPermission: async () => localStorage.setItem(PERMISSION_KEY, 'granted'),
  async displayNotification(payload) {
    if (readPermission() === 'granted') useBannerStore.setState({ payload });
  },
  onOpen(openPath) {
    useBannerStore.setState({ openPath });
    return () => useBannerStore.setState({ openPath: undefined });
  },
  setBadgeCount: async () => {},
  clearNotifications: async () => hideBanner(),
};

/** Shows the latest notification above the app, as a phone's system would. */
export function FakeNotificationCenter() {
  const { payload, openPath } = useBannerStore();
  if (!payload) return null;

  return (
    <View role="alert" style={{ position: 'absolute', top: 8, left: 8, right: 8 }}>
      <FakeNotificationBanner payload={payload} onOpen={() => openPath?.(payload.path)} onHide={hideBanner} />
    </View>
  );
}
