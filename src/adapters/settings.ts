export interface SettingsAdapter {
  /** Opens the app's page in the device's Settings. */
  open: () => Promise<void>;
}
