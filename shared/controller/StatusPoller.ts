/** Calls `poll` repeatedly, never concurrently. `poll` must not reject. */
export class StatusPoller {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isPolling = false;
  private isStopped = false;
  private isContinuous = false;

  constructor(
    private readonly poll: () => Promise<void>,
    private intervalMs: number,
  ) {
    this.scheduleNextPoll();
  }

  setIntervalMs(intervalMs: number): void {
    if (intervalMs !== this.intervalMs) {
      this.intervalMs = intervalMs;
      this.scheduleNextPoll();
    }
  }

  /** A continuous poller starts each poll as the previous one ends, so it needs no timer. */
  setContinuous(isContinuous: boolean): void {
    this.isContinuous = isContinuous;
    if (isContinuous && !this.isPolling) {
      void this.runPoll();
    }
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private scheduleNextPoll(): void {
    clearTimeout(this.timer);
    if (!this.isStopped && !this.isPolling) {
      this.timer = setTimeout(() => void this.runPoll(), this.intervalMs);
    }
  }

  private async runPoll(): Promise<void> {
    clearTimeout(this.timer);
    this.isPolling = true;
    let startedAt: number;
    // Polls that take no time would never yield to the event loop, so they wait for the timer.
    do {
      startedAt = Date.now();
      await this.poll();
    } while (this.isContinuous && !this.isStopped && Date.now() > startedAt);
    this.isPolling = false;
    this.scheduleNextPoll();
  }
}
