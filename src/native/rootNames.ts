/** The names under which the Kotlin service and activities look up their React roots. */
export const ROOT_NAMES = {
  keyboard: 'NonetKeyboard',
  launchKeyboard: 'NonetLaunchKeyboard',
  settings: 'NonetSettings',
  companion: 'NonetCompanion',
} as const;
