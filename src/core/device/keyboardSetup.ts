export interface KeyboardStatus {
  /** Nonet is turned on in the system's keyboard list. */
  isEnabled: boolean;
  /** Nonet is the current keyboard. */
  isSelected: boolean;
}

export interface KeyboardSetup {
  getStatus(): Promise<KeyboardStatus>;
  /** Resolves with false if the watch has no activity for the keyboard settings. */
  openKeyboardSettings(): Promise<boolean>;
}
