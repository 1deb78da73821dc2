import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { useRef, type ReactElement } from 'react';
import { darkColors } from '../../../../src/theme/colors';
import { PairingScreen } from '../companion/PairingScreen';
import { AboutScreen } from '../screens/about/AboutScreen';
import { LicensesScreen } from '../screens/about/LicensesScreen';
import { AliasesScreen } from '../screens/aliases/AliasesScreen';
import { AliasFormScreen } from '../screens/aliases/AliasFormScreen';
import { DiacriticKeysScreen } from '../screens/diacritics/DiacriticKeysScreen';
import { DiacriticOrderScreen } from '../screens/diacritics/DiacriticOrderScreen';
import { DiacriticPickerScreen } from '../screens/diacritics/DiacriticPickerScreen';
import { DiacriticsScreen } from '../screens/diacritics/DiacriticsScreen';
import { DictionaryScreen } from '../screens/dictionary/DictionaryScreen';
import { HiddenWordsScreen } from '../screens/dictionary/HiddenWordsScreen';
import { WordFormScreen } from '../screens/dictionary/WordFormScreen';
import { ArticleScreen } from '../screens/help/ArticleScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { AddLanguageScreen } from '../screens/languages/AddLanguageScreen';
import { InstallScreen } from '../screens/languages/InstallScreen';
import { LanguageScreen } from '../screens/languages/LanguageScreen';
import { LanguagesScreen } from '../screens/languages/LanguagesScreen';
import { EndpointFormScreen } from '../screens/online/EndpointFormScreen';
import { OnlineServicesScreen } from '../screens/online/OnlineServicesScreen';
import { InterfaceLanguageScreen } from '../screens/preferences/InterfaceLanguageScreen';
import { MultitapTimeoutScreen } from '../screens/preferences/MultitapTimeoutScreen';
import { PreferencesScreen } from '../screens/preferences/PreferencesScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { useWatchSelector } from '../store/hooks';
import { DialogContentContext, DialogScreen } from './DialogScreen';
import type { RouteParams } from './routes';
import { ScreenFrame } from './ScreenFrame';

const Stack = createStackNavigator<RouteParams>();

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: darkColors.background },
};

const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  gestureEnabled: false,
  animation: 'fade',
  cardStyle: { flex: 1 },
};

function renderScreenFrame({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <ScreenFrame>{children}</ScreenFrame>;
}

export function SettingsNavigator(): ReactElement {
  const isSetupComplete = useWatchSelector(state => state.setup.isComplete);
  const dialogContentRef = useRef<ReactElement>(null);

  return (
    <DialogContentContext value={dialogContentRef}>
      <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          {/* The key empties the stack when set-up ends or everything is erased. */}
          <Stack.Group
            navigationKey={String(isSetupComplete)}
            screenLayout={renderScreenFrame}
          >
            {isSetupComplete ? (
              <Stack.Screen name="Home" component={HomeScreen} />
            ) : (
              <Stack.Screen name="FirstRun" component={SetupScreen} />
            )}
            <Stack.Screen name="Setup" component={SetupScreen} />
            <Stack.Screen name="Languages" component={LanguagesScreen} />
            <Stack.Screen name="AddLanguage" component={AddLanguageScreen} />
            <Stack.Screen name="Language" component={LanguageScreen} />
            <Stack.Screen name="Install" component={InstallScreen} />
            <Stack.Screen name="Dictionary" component={DictionaryScreen} />
            <Stack.Screen name="WordForm" component={WordFormScreen} />
            <Stack.Screen name="HiddenWords" component={HiddenWordsScreen} />
            <Stack.Screen name="Aliases" component={AliasesScreen} />
            <Stack.Screen name="AliasForm" component={AliasFormScreen} />
            <Stack.Screen name="Diacritics" component={DiacriticsScreen} />
            <Stack.Screen
              name="DiacriticKeys"
              component={DiacriticKeysScreen}
            />
            <Stack.Screen
              name="DiacriticPicker"
              component={DiacriticPickerScreen}
            />
            <Stack.Screen
              name="DiacriticOrder"
              component={DiacriticOrderScreen}
            />
            <Stack.Screen name="Preferences" component={PreferencesScreen} />
            <Stack.Screen
              name="MultitapTimeout"
              component={MultitapTimeoutScreen}
            />
            <Stack.Screen
              name="OnlineServices"
              component={OnlineServicesScreen}
            />
            <Stack.Screen name="EndpointForm" component={EndpointFormScreen} />
            <Stack.Screen name="Pairing" component={PairingScreen} />
            <Stack.Screen
              name="InterfaceLanguage"
              component={InterfaceLanguageScreen}
            />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Help" component={HelpScreen} />
            <Stack.Screen name="Article" component={ArticleScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
            <Stack.Screen name="Dialog" component={DialogScreen} />
          </Stack.Group>
          {/* Outside the group, because a swipe over the keys types a word. */}
          <Stack.Screen name="Keyboard" component={DialogScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </DialogContentContext>
  );
}
