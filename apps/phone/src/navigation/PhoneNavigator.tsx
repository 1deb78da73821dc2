import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from '../../../../src/theme/colors';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { AboutScreen } from '../screens/info/AboutScreen';
import { HelpArticleScreen } from '../screens/info/HelpArticleScreen';
import { HelpScreen } from '../screens/info/HelpScreen';
import { InterfaceLanguageScreen } from '../screens/info/InterfaceLanguageScreen';
import { EndpointFormScreen } from '../screens/online/EndpointFormScreen';
import { OnlineServicesScreen } from '../screens/online/OnlineServicesScreen';
import { LanguagePacksScreen } from '../screens/packs/LanguagePacksScreen';
import { PairScreen } from '../screens/pairing/PairScreen';
import { WatchScreen } from '../screens/pairing/WatchScreen';
import { AliasFormScreen } from '../screens/words/AliasFormScreen';
import { WordFormScreen } from '../screens/words/WordFormScreen';
import { WordsScreen } from '../screens/words/WordsScreen';
import type { PhoneRoutes } from './routes';

const LIGHT_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: lightColors.background },
};
const DARK_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: darkColors.background },
};

const Stack = createStackNavigator<PhoneRoutes>();

export function PhoneNavigator(): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Pair" component={PairScreen} />
        <Stack.Screen name="Watch" component={WatchScreen} />
        <Stack.Screen name="LanguagePacks" component={LanguagePacksScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Words" component={WordsScreen} />
        <Stack.Screen name="WordForm" component={WordFormScreen} />
        <Stack.Screen name="AliasForm" component={AliasFormScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="OnlineServices" component={OnlineServicesScreen} />
        <Stack.Screen name="EndpointForm" component={EndpointFormScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
        <Stack.Screen name="HelpArticle" component={HelpArticleScreen} />
        <Stack.Screen
          name="InterfaceLanguage"
          component={InterfaceLanguageScreen}
        />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
