import type { PushPayload } from './push';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The system's notification centre. */
export interface NotificationsAdapter {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  /** Shows nothing without permission. A repeated `id` replaces the earlier notification. */
  displayNotification(payload: PushPayload): Promise<void>;
  /**
   * Calls `handler` with the path of each tapped notification, starting with one that was tapped before
   * this call, as on a cold start. Returns the unsubscribe function.
   */
  onOpen(handler: (path: string) => void): () => void;
  setBadgeCount(count: number): Promise<void>;
  clearNotifications(): Promise<void>;
}
