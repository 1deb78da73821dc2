import 'react-native-get-random-values';
import { use, type ReactElement } from 'react';
import { SettingsApp } from '../apps/watch/SettingsApp';
import { createCentralTransport } from '../src/native/bluetooth/centralTransport';
import { sharedWatchRuntime } from './sharedWatchRuntime';

const frameTransport = createCentralTransport();

export function SettingsRoot(): ReactElement {
  return (
    <SettingsApp
      runtime={use(sharedWatchRuntime)}
      frameTransport={frameTransport}
    />
  );
}
