import type { ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PhoneNavigator } from './src/navigation/PhoneNavigator';
import { PhoneProvider } from './src/runtime/PhoneProvider';
import type { PhoneRuntime } from './src/runtime/phoneRuntime';

interface AppProps {
  runtime: PhoneRuntime;
}

export function App({ runtime }: AppProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <PhoneProvider runtime={runtime}>
          <PhoneNavigator />
        </PhoneProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
