import { subscribeToAbort, waitForDelay } from './abortSignals';
import type { FrameTransport } from './frameTransport';
import { LinkError, RefusalError } from './linkErrors';
import type { OpenFrameConnection } from './packetConnection';

const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 10_000;

/** Android silently ignores an app's fifth scan within 30 s. */
const MAX_SCANS_PER_WINDOW = 4;
const SCAN_WINDOW_MS = 31_000;
/** Wear OS silently ends a scan after a few minutes. */
const SCAN_TIMEOUT_MS = 60_000;

function computeRetryDelay(error: unknown, previousDelayMs: number): number {
  // After a refusal the phone waits and the watch does not, so the watch is
  // already scanning when a code is entered on this phone or another one.
  if (error instanceof RefusalError) {
    return MAX_RETRY_DELAY_MS;
  }
  if (
    error instanceof LinkError &&
    (error.code === 'peerRefused' || error.code === 'scanTimeout')
  ) {
    return MIN_RETRY_DELAY_MS;
  }
  return Math.min(previousDelayMs * 2, MAX_RETRY_DELAY_MS);
}

/** Repeats `runConnection` until `signal` aborts, with exponential back-off while it rejects. */
export async function repeatConnection(
  runConnection: () => Promise<void>,
  signal: AbortSignal,
): Promise<void> {
  let delayMs = MIN_RETRY_DELAY_MS;
  while (!signal.aborted) {
    try {
      await runConnection();
      delayMs = MIN_RETRY_DELAY_MS;
    } catch (error) {
      delayMs = computeRetryDelay(error, delayMs);
    }
    await waitForDelay(delayMs, signal);
  }
}

/** Wraps the watch's `openConnection` in the limits on scan rate and scan duration. */
export function limitScans(transport: FrameTransport): OpenFrameConnection {
  let scanStartTimes: number[] = [];

  async function waitForScanSlot(signal: AbortSignal): Promise<void> {
    const delayMs = scanStartTimes[0] + SCAN_WINDOW_MS - Date.now();
    if (scanStartTimes.length === MAX_SCANS_PER_WINDOW && delayMs > 0) {
      await waitForDelay(Math.min(delayMs, SCAN_WINDOW_MS), signal);
    }
    if (signal.aborted) {
      throw new LinkError('linkLost', 'signal aborted before the scan started');
    }
    scanStartTimes = [...scanStartTimes, Date.now()].slice(
      -MAX_SCANS_PER_WINDOW,
    );
  }

  return async (listener, signal) => {
    await waitForScanSlot(signal);
    const scanController = new AbortController();
    const timer = setTimeout(() => scanController.abort(), SCAN_TIMEOUT_MS);
    const unsubscribe = subscribeToAbort(signal, () => scanController.abort());
    try {
      return await transport.openConnection(listener, scanController.signal);
    } catch (cause) {
      throw scanController.signal.aborted
        ? new LinkError(
            'scanTimeout',
            'scan was stopped before it found a phone',
            { cause },
          )
        : cause;
    } finally {
      clearTimeout(timer);
      unsubscribe();
    }
  };
}
