import type { Point } from '@/lib/geo';

export interface LocationAdapter {
  /** Whether the member has refused the permission before. It shows no prompt. */
  isPermissionDenied(): Promise<boolean>;
  /** Shows the system prompt if necessary, and resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  /**
   * Rounded to about 1 km, because the server receives the bounds of a map centred on it. Rejects when
   * location services are off.
   */
  getPosition(): Promise<Point>;
}
