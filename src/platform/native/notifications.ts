import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { escape as escapeHtml } from 'html-escaper';
import { Platform } from 'react-native';

import type { NotificationsAdapter } from '../notifications';

/** Android reports "denied" before the member has been asked, so the adapter records the question. */
const ASKED_KEY = 'porchlight.notificationPermissionAsked';

const CHANNEL = { id: 'activity', name: 'Requests and messages', importance: AndroidImportance.HIGH };

/** The drawable that plugins/with-notification-icon.js adds. */
const SMALL_ICON = 'ic_notification';

/** Android renders a notification's title and body as HTML. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

/** Call it while the bundle loads: notifee drops the events that precede its listeners. */
export function createNotifications(): NotificationsAdapter {
  let openHandler: ((path: string) => void) | undefined;
  let pendingPath: string | undefined;

  function openNotification(notification?: Notification) {
    const path = notification?.data?.path;
    if (typeof path !== 'string') return;
    if (openHandler) openHandler(path);
    else pendingPath = path;
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) openNotification(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  void notifee.getInitialNotification().then((initial) => openNotification(initial?.notification));

  return {
    async getPermission() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';
      return (await AsyncStorage.getItem(ASKED_KEY)) ? 'denied' : 'undetermined';
    },
    async requestPermission() {
      await notifee.requestPermission();
      await AsyncStorage.setItem(ASKED_KEY, 'true');
    },
    async displayNotification({ id, title, body, path }) {
      await notifee.createChannel(CHANNEL);
      await notifee.displayNotification({
        id,
        title: encodeText(title),
        body: encodeText(body),
        data: { path },
        android: { channelId: CHANNEL.id, smallIcon: SMALL_ICON, pressAction: { id: 'default' } },
      });
    },
    onOpen(handler) {
      openHandler = handler;
      if (pendingPath) handler(pendingPath);
      pendingPath = undefined;
      return () => (openHandler = undefined);
    },
    setBadgeCount: (count) => notifee.setBadgeCount(count),
    clearNotifications: () => notifee.cancelAllNotifications(),
  };
}
