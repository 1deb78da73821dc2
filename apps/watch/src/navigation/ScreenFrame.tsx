import { useIsFocused, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CrownFocusContext } from '../components/useListScroll';
import { useWatchRuntime } from '../runtime/WatchProvider';
import { useWatchNavigation } from './routes';
import { SwipeBack } from './SwipeBack';

interface ScreenFrameProps {
  children: ReactElement;
}

/** Gives a screen swipe-back, which exits at the root, and the crown while it is focused. */
export function ScreenFrame({ children }: ScreenFrameProps): ReactElement {
  const { settingsLauncher } = useWatchRuntime().services;
  const navigation = useWatchNavigation();
  const route = useRoute();
  const isFocused = useIsFocused();

  function leaveScreen(): void {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      settingsLauncher.closeSettingsApp();
    }
  }

  return (
    <SwipeBack testID={`swipe-back-${route.name}`} onBack={leaveScreen}>
      <CrownFocusContext value={isFocused}>{children}</CrownFocusContext>
    </SwipeBack>
  );
}
