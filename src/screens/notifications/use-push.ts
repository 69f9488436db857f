import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLinkTo } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';

import { registerPushToken } from '@/api/generated';
import { useAdapters } from '@/platform';
import type { PushGateway } from '@/platform/push';
import { subscribeToFrame } from '@/realtime';
import { getOpenThreadId } from '@/stores/open-thread';
import { registerSessionCleanup } from '@/stores/session';

const TOKEN_KEY = 'porchlight.pushToken';

registerSessionCleanup(({ push, notifications }) => {
  push.unregister();
  return Promise.all([
    AsyncStorage.removeItem(TOKEN_KEY),
    notifications.clearNotifications(),
    notifications.setBadgeCount(0),
  ]);
});

async function registerDevice(push: PushGateway) {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(TOKEN_KEY, token);
  push.register(token);
  await registerPushToken({ body: { token } });
}

/** Registers this device, displays its pushes, and opens the target of a tapped one. */
export function usePush() {
  const { push, notifications, crashReports } = useAdapters();
  const linkTo = useLinkTo();

  // Each connection registers again, which also retries a registration that failed.
  useEffect(() => subscribeToFrame('ready', () => registerDevice(push).catch(() => {})), [push]);

  useEffect(
    () =>
      push.onReceive((payload) => {
        const isThreadOpen = payload.threadId !== undefined && payload.threadId === getOpenThreadId();
        if (!isThreadOpen) notifications.displayNotification(payload).catch(crashReports.recordError);
      }),
    [push, notifications, crashReports],
  );

  useEffect(() => notifications.onOpen(linkTo), [notifications, linkTo]);
}
