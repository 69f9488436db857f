export interface SettingsAdapter {
  /** Opens this app's page in the system Settings, where a denied permission can be granted. */
  openSettings: () => Promise<void>;
}
