import type { WatchScreen } from '../../../../src/core/device/watchHardware';
import { useFontScale } from '../../../../src/hooks/useFontScale';
import { useWatchRuntime } from '../runtime/WatchProvider';
import { getListInset } from './rimGeometry';

/** The breakpoint of the Wear OS design guidelines. */
const LARGE_SCREEN_SIZE_DP = 225;
const MIN_SCREEN_WIDTH_FOR_ICONS_SP = 170;

export function useWatchScreen(): WatchScreen {
  return useWatchRuntime().services.screen;
}

export function useIsSmallScreen(): boolean {
  return useWatchScreen().height < LARGE_SCREEN_SIZE_DP;
}

/** Returns the width of a list's rows in dp. */
export function useRowWidth(): number {
  const screen = useWatchScreen();
  return screen.width - 2 * getListInset(screen);
}

/** Returns false if large text needs the space of decorative icons. */
export function useHasIconSpace(): boolean {
  const fontScale = useFontScale();
  return useWatchScreen().width / fontScale >= MIN_SCREEN_WIDTH_FOR_ICONS_SP;
}
