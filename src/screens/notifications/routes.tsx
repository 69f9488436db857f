import { type RoutePaths, Stack } from '@/navigation/stack';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { NotificationsScreen } from './NotificationsScreen';

export type NotificationsParams = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationsPaths: RoutePaths<NotificationsParams> = {
  Notifications: 'notifications',
  NotificationSettings: 'notification-settings',
};

export const notificationsScreens = (
  <>
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
  </>
);
