import { getBackoffDelayMs } from '@shared/async/backoff';
import { SerialQueue } from '@shared/async/SerialQueue';

/** Runs storage writes one at a time, and repeats each until it succeeds or a later one for its key replaces it. */
export class StorageWriter {
  private readonly pendingWrites = new Map<string, () => Promise<void>>();
  private readonly queue = new SerialQueue();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryCount = 0;

  constructor(private readonly onError: () => void) {}

  enqueueWrite(key: string, write: () => Promise<void>): void {
    this.pendingWrites.set(key, write);
    this.flush().catch(this.onError);
  }

  /** Resolves when every earlier write has succeeded. Rejects when one has failed and awaits its retry. */
  flush(): Promise<void> {
    return this.queue.enqueue(() => this.runPendingWrites());
  }

  cancelRetry(): void {
    clearTimeout(this.retryTimer);
  }

  private async runPendingWrites(): Promise<void> {
    const errors: unknown[] = [];
    for (const [key, write] of [...this.pendingWrites]) {
      try {
        await write();
        if (this.pendingWrites.get(key) === write) {
          this.pendingWrites.delete(key);
        }
      } catch (error) {
        errors.push(error);
      }
    }
    this.cancelRetry();
    if (errors.length > 0) {
      const delayMs = getBackoffDelayMs(this.retryCount);
      this.retryCount += 1;
      this.retryTimer = setTimeout(() => void this.flush().catch(this.onError), delayMs);
      throw errors[0];
    }
    this.retryCount = 0;
  }
}
