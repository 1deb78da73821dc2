import type { WatchScreen } from '../../../../src/core/device/watchHardware';
import { useWatchRuntime } from '../runtime/WatchProvider';

/** The breakpoint of the Wear OS design guidelines. */
const LARGE_SCREEN_SIZE_DP = 225;

export function useWatchScreen(): WatchScreen {
  return useWatchRuntime().services.screen;
}

export function useIsSmallScreen(): boolean {
  return useWatchScreen().height < LARGE_SCREEN_SIZE_DP;
}
