/** Starts and finishes the activity of the watch app. */
export interface SettingsLauncher {
  openSettingsApp(): void;
  closeSettingsApp(): void;
}
