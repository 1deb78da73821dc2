export type PermissionName = 'microphone' | 'bluetooth';

/** 'blocked' means that only the system settings can grant the permission. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  isGranted(name: PermissionName): Promise<boolean>;
  /**
   * Shows the system prompt. Inside the input method this starts an activity,
   * which hides the keyboard and ends the editor session.
   */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openAppSettings(): Promise<void>;
}
