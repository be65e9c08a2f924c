import { sleep } from '../async/timeout';

/** Adapters lose commands that arrive in a burst. */
const WRITE_INTERVAL_MS = 250;

/** Runs writes one at a time, with their starts at least WRITE_INTERVAL_MS apart. */
export class WriteQueue {
  private tail: Promise<unknown> = Promise.resolve();

  /** Runs `prepare`, then `write`. When `prepare` rejects, `write` is skipped and the next task starts at once. */
  enqueue<T>(prepare: () => Promise<void>, write: () => Promise<T>): Promise<T> {
    let interval = Promise.resolve();
    const result = this.tail.then(prepare).then(() => {
      interval = sleep(WRITE_INTERVAL_MS);
      return write();
    });
    const waitForInterval = (): Promise<void> => interval;
    this.tail = result.then(waitForInterval, waitForInterval);
    return result;
  }
}
