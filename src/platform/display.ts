export interface DisplayAdapter {
  /** The system text size as a multiplier, where 1 is the default size. */
  useFontScale: () => number;
}
