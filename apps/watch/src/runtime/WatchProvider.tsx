import { createContext, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { useRequiredContext } from '../../../../src/hooks/useRequiredContext';
import type { WatchRuntime } from './watchRuntime';

const WatchRuntimeContext = createContext<WatchRuntime | null>(null);

interface WatchProviderProps {
  runtime: WatchRuntime;
  children: ReactNode;
}

export function WatchProvider({
  runtime,
  children,
}: WatchProviderProps): ReactElement {
  return (
    <WatchRuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <I18nextProvider i18n={runtime.i18n}>{children}</I18nextProvider>
      </Provider>
    </WatchRuntimeContext>
  );
}

export function useWatchRuntime(): WatchRuntime {
  return useRequiredContext(WatchRuntimeContext);
}
