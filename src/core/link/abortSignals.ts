import type { Unsubscribe } from '../common/emitter';

/** Calls `listener` when `signal` aborts, or at once if it already has. */
export function subscribeToAbort(
  signal: AbortSignal,
  listener: () => void,
): Unsubscribe {
  if (signal.aborted) {
    listener();
  }
  signal.addEventListener('abort', listener);
  return () => signal.removeEventListener('abort', listener);
}

/** Resolves after `delayMs`, or earlier if `signal` aborts. */
export async function waitForDelay(
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  let unsubscribe: Unsubscribe | undefined;
  await new Promise<void>(resolve => {
    const timer = setTimeout(resolve, delayMs);
    unsubscribe = subscribeToAbort(signal, () => {
      clearTimeout(timer);
      resolve();
    });
  });
  unsubscribe?.();
}
