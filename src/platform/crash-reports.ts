export interface CrashReportsAdapter {
  /** Sends in the background and never throws. */
  recordError: (error: unknown) => void;
}
