import type { DeadlineTimers } from '../async/DeadlineTimers';
import { ControllerError, isAmbiguousWriteError, toControllerError } from './ControllerError';
import { PendingWrite, QUEUE_TIMEOUT_MS } from './PendingWrite';

/** Adapters lose writes that arrive in a burst. */
const WRITE_INTERVAL_MS = 250;

export interface WriteOptions {
  /** Delays the write, so that a burst of taps for one value produces only the last write. */
  debounceMs?: number;
  /** Runs immediately before the write. A rejection drops the write. */
  beforeWrite?: () => Promise<void>;
}

export interface QueueOptions extends WriteOptions {
  /** Earlier writes of the same action. This write is dropped when one of them was not delivered. */
  prerequisites?: PendingWrite[];
}

export interface WriteSteps {
  /** Throws when the write must not be sent. Runs at the tap, and again immediately before the write. */
  assertValid(): void;
  /** The reads that precede the write, at its turn. A rejection drops the write. */
  preflight?(): Promise<void>;
  /** Resolves on the adapter's acknowledgement. */
  send(): Promise<void>;
  /** Runs when the write may have reached the controller, acknowledged or not. */
  afterSend?(): void;
  confirmationTimeoutMs?: number;
}

/** Sends each write at most once, one at a time, with their starts at least WRITE_INTERVAL_MS apart. */
export class WriteQueue {
  private pendingWrites: PendingWrite[] = [];
  /** Each function ends the debounce of one write. */
  private readonly debounceEnders = new Set<() => void>();
  private tail: Promise<unknown> = Promise.resolve();
  private isSending = false;

  /** `onChange` runs when a write has been added, sent, delayed or settled. */
  constructor(
    private readonly timers: DeadlineTimers,
    private readonly onChange: () => void,
  ) {}

  listPendingWrites(): PendingWrite[] {
    return this.pendingWrites.filter(({ isSettled }) => !isSettled);
  }

  /** A delayed write needs no connection, because the controller completes it by itself. */
  needsConnection(): boolean {
    return this.isSending || this.listPendingWrites().some(({ stage }) => stage !== 'delayed');
  }

  /** Supersedes the pending write with `key`, unless `createSteps` or `assertValid` throws, which drops this one. */
  add(key: string, createSteps: (write: PendingWrite) => WriteSteps, options: QueueOptions): PendingWrite {
    const write = new PendingWrite(key, this.timers, this.onChange);
    let steps: WriteSteps;
    try {
      steps = createSteps(write);
      steps.assertValid();
    } catch (error) {
      write.abandon(toControllerError(error, 'offline'));
      return write;
    }
    const previousWrite = this.listPendingWrites().find((other) => other.key === key);
    this.pendingWrites = [...this.listPendingWrites(), write];
    previousWrite?.abandon(new ControllerError('superseded', `A later write replaced ${key}`));
    this.debounce(write, options.debounceMs, () => void this.deliver(write, steps, options));
    this.onChange();
    return write;
  }

  /** Takes one turn: `preflight`, then `send`. When `preflight` rejects, the next turn starts at once. */
  enqueue<T>(preflight: () => Promise<void>, send: () => Promise<T>): Promise<T> {
    let interval = Promise.resolve();
    const result = this.tail.then(preflight).then(() => {
      interval = this.timers.sleep(WRITE_INTERVAL_MS);
      return send();
    });
    const waitForInterval = (): Promise<void> => interval;
    this.tail = result.then(waitForInterval, waitForInterval);
    return result;
  }

  flushDebounced(): void {
    this.debounceEnders.forEach((endDebounce) => endDebounce());
  }

  dropUnwritten(error: ControllerError): void {
    this.listPendingWrites()
      .filter(({ stage }) => stage === 'queued')
      .forEach((write) => write.abandon(error));
  }

  dropAll(error: ControllerError): void {
    this.listPendingWrites().forEach((write) => write.abandon(error));
  }

  private debounce(write: PendingWrite, debounceMs: number | undefined, deliver: () => void): void {
    if (!debounceMs) {
      deliver();
      return;
    }
    const cancelDebounce = (): void => {
      cancelTimer();
      this.debounceEnders.delete(endDebounce);
    };
    const endDebounce = (): void => {
      cancelDebounce();
      deliver();
    };
    const cancelTimer = this.timers.schedule(debounceMs, endDebounce);
    this.debounceEnders.add(endDebounce);
    void write.result.then(cancelDebounce);
  }

  private async deliver(write: PendingWrite, steps: WriteSteps, options: QueueOptions): Promise<void> {
    const assertWritable = (): void => {
      write.assertWritable();
      assertDelivered(options.prerequisites ?? []);
      steps.assertValid();
    };
    const preflight = async (): Promise<void> => {
      assertWritable();
      await steps.preflight?.();
      assertWritable();
      if (options.beforeWrite) {
        // The write expires before this timeout, which only releases the queue.
        await this.timers.waitWithTimeout(options.beforeWrite(), QUEUE_TIMEOUT_MS);
      }
    };
    const send = (): Promise<void> => {
      assertWritable();
      return this.send(write, steps);
    };
    await this.enqueue(preflight, send).catch((error: unknown) =>
      write.settle({ outcome: 'notWritten', error: toControllerError(error, 'cancelled') }),
    );
  }

  private async send(write: PendingWrite, steps: WriteSteps): Promise<void> {
    this.isSending = true;
    write.awaitConfirmation('written', steps.confirmationTimeoutMs);
    try {
      await steps.send();
    } catch (thrown) {
      write.deliveryError = toControllerError(thrown, 'cancelled');
      if (!isAmbiguousWriteError(thrown)) {
        write.settle({ outcome: 'notWritten', error: write.deliveryError });
      }
    }
    this.isSending = false;
    steps.afterSend?.();
    this.onChange();
  }
}

/** A superseded write is no failure: a later one sets its value. */
function assertDelivered(prerequisites: PendingWrite[]): void {
  for (const { key, deliveryError } of prerequisites) {
    if (deliveryError && deliveryError.code !== 'superseded') {
      throw new ControllerError(deliveryError.code, `${key} was not delivered: ${deliveryError.message}`);
    }
  }
}
