import type { ReactElement } from 'react';
import type { FrameTransport } from '../../src/core/link/frameTransport';
import { ScalingList } from './src/components/ScalingList';
import { WatchProvider } from './src/runtime/WatchProvider';
import type { WatchRuntime } from './src/runtime/watchRuntime';

interface SettingsAppProps {
  runtime: WatchRuntime;
  frameTransport: FrameTransport;
}

export function SettingsApp({ runtime }: SettingsAppProps): ReactElement {
  return (
    <WatchProvider runtime={runtime}>
      <ScalingList title="Nonet" />
    </WatchProvider>
  );
}
