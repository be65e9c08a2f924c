import { ControllerError } from '../controller/ControllerError';

export function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/**
 * Returns the time since `startedAt` (epoch milliseconds). Unlike a timer, it counts the time for which the process
 * was suspended. A system time that moves back counts as elapsed, so that it cannot extend a timeout indefinitely.
 */
export function getElapsedMs(startedAt: number): number {
  return Math.abs(Date.now() - startedAt);
}

/** Calls `listener` when `signal` aborts, or at once if it has. Returns a function that removes the listener. */
export function addAbortListener(signal: AbortSignal, listener: () => void): () => void {
  if (signal.aborted) {
    listener();
  } else {
    signal.addEventListener('abort', listener);
  }
  return () => signal.removeEventListener('abort', listener);
}

/**
 * Runs `task` with a signal that aborts after `timeoutMs` or when `parentSignal` aborts, and rejects at that
 * moment with 'timeout' or 'cancelled'. React Native has no AbortSignal.timeout or AbortSignal.any.
 */
export function runWithTimeout<T>(
  timeoutMs: number,
  parentSignal: AbortSignal,
  task: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const abortController = new AbortController();
  return new Promise<T>((resolve, reject) => {
    const abortWith = (error: ControllerError): void => {
      clearTimeout(timer);
      reject(error);
      abortController.abort();
    };
    const timer = setTimeout(
      () => abortWith(new ControllerError('timeout', `No result within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    const removeAbortListener = addAbortListener(parentSignal, () =>
      abortWith(new ControllerError('cancelled', 'parentSignal aborted')),
    );
    void task(abortController.signal)
      .then(resolve, reject)
      .finally(() => {
        clearTimeout(timer);
        removeAbortListener();
      });
  });
}

/** Resolves with the value of `promise`, which must not reject, or with null at `deadline` (`performance.now()`). */
export function waitWithDeadline<T>(deadline: number, promise: Promise<T>): Promise<T | null> {
  const timeoutMs = Math.max(0, deadline - performance.now());
  return runWithTimeout(timeoutMs, new AbortController().signal, () => promise).catch(() => null);
}
