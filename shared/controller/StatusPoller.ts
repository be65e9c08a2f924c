/** Calls `poll` repeatedly, never concurrently. `poll` must not reject. */
export class StatusPoller {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isPolling = false;
  private isStopped = false;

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
    this.isPolling = true;
    await this.poll();
    this.isPolling = false;
    this.scheduleNextPoll();
  }
}
