import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { FrameTransport } from '../../src/core/link/frameTransport';
import { CompanionProvider } from './src/companion/CompanionProvider';
import { SettingsNavigator } from './src/navigation/SettingsNavigator';
import { WatchProvider } from './src/runtime/WatchProvider';
import type { WatchRuntime } from './src/runtime/watchRuntime';

interface SettingsAppProps {
  runtime: WatchRuntime;
  frameTransport: FrameTransport;
}

export function SettingsApp({
  runtime,
  frameTransport,
}: SettingsAppProps): ReactElement {
  const { width, height } = runtime.services.screen;
  return (
    <View style={{ width, height }}>
      <GestureHandlerRootView>
        <WatchProvider runtime={runtime}>
          <CompanionProvider frameTransport={frameTransport}>
            <SettingsNavigator />
          </CompanionProvider>
        </WatchProvider>
      </GestureHandlerRootView>
    </View>
  );
}
