import { createContext, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { useRequiredContext } from '../../../../src/hooks/useRequiredContext';
import type { PhoneRuntime } from './phoneRuntime';

const PhoneRuntimeContext = createContext<PhoneRuntime | null>(null);

interface PhoneProviderProps {
  runtime: PhoneRuntime;
  children: ReactNode;
}

export function PhoneProvider({
  runtime,
  children,
}: PhoneProviderProps): ReactElement {
  return (
    <PhoneRuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <I18nextProvider i18n={runtime.i18n}>{children}</I18nextProvider>
      </Provider>
    </PhoneRuntimeContext>
  );
}

export function usePhoneRuntime(): PhoneRuntime {
  return useRequiredContext(PhoneRuntimeContext);
}
