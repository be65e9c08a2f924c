import type { CancelTimer, DeadlineTimers } from '../async/DeadlineTimers';
import { getElapsedMs } from '../async/timeout';
import type { PendingCommand } from '../domain/command';
import { ControllerError } from './ControllerError';
import type { WriteResult } from './writeResult';

/** A write that has waited this long for its turn is dropped, so that nothing switches unexpectedly late. */
export const QUEUE_TIMEOUT_MS = 10_000;

export const CONFIRMATION_TIMEOUT_MS = 8_000;

/** One write, from the tap to its result. Each stage has a timeout, so `result` always resolves. */
export class PendingWrite {
  readonly result: Promise<WriteResult>;
  stage: PendingCommand['stage'] = 'queued';
  isSettled = false;
  /** Why the adapter has not acknowledged this write. Null while it still can, and when it has. */
  deliveryError: ControllerError | null = null;
  /** Epoch milliseconds. */
  private readonly queuedAt = Date.now();
  private resolveResult!: (result: WriteResult) => void;
  private cancelTimeout: CancelTimer;

  /** `onChange` runs when `stage` or `isSettled` has changed. */
  constructor(
    readonly key: string,
    private readonly timers: DeadlineTimers,
    private readonly onChange: () => void,
  ) {
    this.result = new Promise((resolve) => (this.resolveResult = resolve));
    this.cancelTimeout = this.scheduleTimeout(QUEUE_TIMEOUT_MS, 'expired');
  }

  /** Throws unless the write may still be sent. */
  assertWritable(): void {
    if (this.isSettled) {
      throw new ControllerError('cancelled', `${this.key} was dropped before its write`);
    }
    // When a suspended process resumes, the write's turn can come before its overdue timeout.
    if (getElapsedMs(this.queuedAt) >= QUEUE_TIMEOUT_MS) {
      throw new ControllerError('expired', `${this.key} was still queued after ${QUEUE_TIMEOUT_MS} ms`);
    }
  }

  /** Enters `stage`, and restarts the wait for the confirmation. */
  awaitConfirmation(stage: 'written' | 'delayed', timeoutMs = CONFIRMATION_TIMEOUT_MS): void {
    this.cancelTimeout();
    this.cancelTimeout = this.scheduleTimeout(timeoutMs, 'notConfirmed');
    if (this.stage !== stage) {
      this.stage = stage;
      this.onChange();
    }
  }

  /** Settles with the outcome that `stage` implies. */
  abandon(error: ControllerError): void {
    this.settle({ outcome: this.stage === 'queued' ? 'notWritten' : 'unconfirmed', error });
  }

  /** Only the first call has an effect. */
  settle(result: WriteResult): void {
    if (this.isSettled) {
      return;
    }
    this.isSettled = true;
    if (result.outcome === 'notWritten') {
      this.deliveryError = result.error;
    }
    this.cancelTimeout();
    this.resolveResult(result);
    this.onChange();
  }

  private scheduleTimeout(timeoutMs: number, code: 'expired' | 'notConfirmed'): CancelTimer {
    return this.timers.schedule(timeoutMs, () =>
      this.abandon(new ControllerError(code, `${this.key} was still ${this.stage} after ${timeoutMs} ms`)),
    );
  }
}
