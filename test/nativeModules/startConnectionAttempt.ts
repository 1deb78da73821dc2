import type { FrameTransport } from '../../src/core/link/frameTransport';
import { flushPromises } from './registerNativeModule';

/** Calls `openConnection` and waits until the transport scans or advertises. */
export async function startConnectionAttempt(transport: FrameTransport) {
  const listener = { onFrame: jest.fn(), onLost: jest.fn() };
  const controller = new AbortController();
  const attempt = transport.openConnection(listener, controller.signal);
  // A test awaits `attempt` later, so an early rejection must not count as unhandled.
  attempt.catch(() => {});
  await flushPromises();
  return { transport, listener, controller, attempt };
}
