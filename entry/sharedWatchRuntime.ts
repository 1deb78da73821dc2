import { createWatchRuntime } from '../apps/watch/src/runtime/watchRuntime';
import { createWatchServices } from '../src/native/watchServices';

/**
 * The one runtime of all watch roots. They wait for it without a `Suspense`
 * boundary, because React would show a fallback for at least 300 ms.
 */
export const sharedWatchRuntime = createWatchRuntime(createWatchServices());
