import type { CancelTimer, DeadlineTimers } from '../async/DeadlineTimers';

/** Longer than a VerifiedOperation that began just before the drain. */
const DRAIN_TIMEOUT_MS = 35_000;

interface ManagedConnection {
  /** No effect unless closed. */
  open(): void;
  /** No effect while closed. */
  close(): void;
  hasWritesToFinish(): boolean;
  onDrainChange(): void;
}

/** Keeps a connection open while it is started, while a task needs it, and while it drains its writes. */
export class ConnectionLifetime {
  private isStarted = false;
  private isSuspended = false;
  private runningTaskCount = 0;
  private cancelDrainTimeout: CancelTimer | null = null;

  constructor(
    private readonly connection: ManagedConnection,
    private readonly timers: DeadlineTimers,
  ) {}

  isDraining(): boolean {
    return this.cancelDrainTimeout !== null;
  }

  hasRunningTask(): boolean {
    return this.runningTaskCount > 0;
  }

  start(): void {
    this.isStarted = true;
    this.open();
    this.endDrain();
  }

  stop(): void {
    this.isStarted = false;
    this.endDrain();
    this.closeIfUnused();
  }

  drain(): void {
    this.isStarted = false;
    this.cancelDrainTimeout ??= this.timers.schedule(DRAIN_TIMEOUT_MS, () => this.close());
    this.closeIfUnused();
    this.connection.onDrainChange();
  }

  async keepOpenDuring<T>(task: () => Promise<T>): Promise<T> {
    this.runningTaskCount += 1;
    try {
      this.open();
      return await task();
    } finally {
      this.runningTaskCount -= 1;
      this.closeIfUnused();
    }
  }

  async suspendDuring(task: () => Promise<void>): Promise<void> {
    this.isSuspended = true;
    this.isStarted = false;
    this.close();
    try {
      await task();
    } finally {
      this.isSuspended = false;
    }
  }

  closeIfUnused(): void {
    const isDrainingWrites = this.isDraining() && this.connection.hasWritesToFinish();
    if (!this.isStarted && this.runningTaskCount === 0 && !isDrainingWrites) {
      this.close();
    }
  }

  /** The platform's timers can be paused only during a drain. */
  fireOverdueTimers(): void {
    if (this.isDraining()) {
      this.timers.fireDue();
    }
  }

  private open(): void {
    // After a suspension, the overdue drain timeout first closes the connection whose socket has died meanwhile.
    this.fireOverdueTimers();
    if (!this.isSuspended) {
      this.connection.open();
    }
  }

  private close(): void {
    this.connection.close();
    this.endDrain();
  }

  private endDrain(): void {
    this.cancelDrainTimeout?.();
    this.cancelDrainTimeout = null;
    this.connection.onDrainChange();
  }
}
