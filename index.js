import { AppRegistry } from 'react-native';
import { ROOT_NAMES } from './src/native/rootNames';

// Each root is required when Android first shows it. The keyboard thus starts without
// the apps' code, and neither flavor imports a native module that only the other has.
AppRegistry.registerComponent(
  ROOT_NAMES.keyboard,
  () => require('./entry/KeyboardRoot').KeyboardRoot,
);
AppRegistry.registerComponent(
  ROOT_NAMES.launchKeyboard,
  () => require('./entry/LaunchKeyboardRoot').LaunchKeyboardRoot,
);
AppRegistry.registerComponent(
  ROOT_NAMES.settings,
  () => require('./entry/SettingsRoot').SettingsRoot,
);
AppRegistry.registerComponent(
  ROOT_NAMES.companion,
  () => require('./entry/CompanionRoot').CompanionRoot,
);
