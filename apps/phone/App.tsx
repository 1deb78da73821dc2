import type { ReactElement } from 'react';
import { AppText } from '../../src/components/AppText';
import { PhoneProvider } from './src/runtime/PhoneProvider';
import type { PhoneRuntime } from './src/runtime/phoneRuntime';

interface AppProps {
  runtime: PhoneRuntime;
}

export function App({ runtime }: AppProps): ReactElement {
  return (
    <PhoneProvider runtime={runtime}>
      <AppText>Nonet</AppText>
    </PhoneProvider>
  );
}
