import { subscribeToAbort } from '../../core/link/abortSignals';

/** The lifetime of one connection, from the start of the attempt until it fails or is closed. */
export interface ConnectionScope {
  /** Runs `cleanup` when the scope ends, or at once if it has ended. */
  addCleanup(cleanup: () => void): void;
  /** Settles like `operation`, but rejects as soon as the scope ends. Starts nothing after that. */
  runOperation<Result>(operation: () => Promise<Result>): Promise<Result>;
  /** Only the first call has an effect. */
  end(reason: Error): void;
  hasEnded(): boolean;
}

export function createConnectionScope(): ConnectionScope {
  const controller = new AbortController();
  const { signal } = controller;
  return {
    addCleanup: cleanup => subscribeToAbort(signal, cleanup),
    runOperation: operation =>
      new Promise((resolve, reject) => {
        signal.throwIfAborted();
        const unsubscribe = subscribeToAbort(signal, () =>
          reject(signal.reason),
        );
        operation().then(resolve, reject).finally(unsubscribe);
      }),
    end: reason => controller.abort(reason),
    hasEnded: () => signal.aborted,
  };
}

/** Cleanup calls reject if the link or the adapter is already gone, which leaves nothing to release. */
export function ignoreCleanupError(): void {}
