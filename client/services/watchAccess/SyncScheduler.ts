import { getBackoffDelayMs } from '@shared/async/backoff';
import { SerialQueue } from '@shared/async/SerialQueue';
import { MINUTE_MS } from '@shared/domain/time/timeUnits';
import { hasErrorCode, ServerError } from './ServerError';

/** Changes closer together than this produce one request. */
const DEBOUNCE_MS = 1_000;

/** Each remote login by the server counts against the account's hourly limit. */
const LOGIN_RETRY_DELAY_MS = 15 * MINUTE_MS;

/** Runs `sync` shortly after each request, never concurrently, and again after a failure. */
export class SyncScheduler {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly runQueue = new SerialQueue();
  private failureCount = 0;
  private isStopped = false;

  constructor(private readonly sync: () => Promise<void>) {}

  requestSync(delayMs = DEBOUNCE_MS): void {
    clearTimeout(this.timer);
    if (!this.isStopped) {
      this.timer = setTimeout(() => void this.runQueue.enqueue(() => this.runSync()), delayMs);
    }
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async runSync(): Promise<void> {
    try {
      await this.sync();
      this.failureCount = 0;
    } catch (error) {
      this.requestSync(this.getRetryDelayMs(error));
      this.failureCount += 1;
    }
  }

  private getRetryDelayMs(error: unknown): number {
    if (error instanceof ServerError && error.retryAfterSeconds !== null) {
      return error.retryAfterSeconds * 1_000;
    }
    return hasErrorCode(error, 'adapterUnreachable', 'remoteNotConfigured', 'unsupportedSystem')
      ? LOGIN_RETRY_DELAY_MS
      : getBackoffDelayMs(this.failureCount);
  }
}
