import type { RoutePaths } from '@/navigation/stack';

export type NotificationsParams = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationsPaths: RoutePaths<NotificationsParams> = {
  Notifications: 'notifications',
  NotificationSettings: 'notification-settings',
};

export const notificationsScreens = <></>;
