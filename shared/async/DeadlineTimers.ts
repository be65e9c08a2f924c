import { getElapsedMs } from './timeout';

export type CancelTimer = () => void;

interface Timer {
  /** Epoch milliseconds. */
  startedAt: number;
  delayMs: number;
  fire(): void;
}

/**
 * Timers that `fireDue()` can also fire. React Native stops `setTimeout` while an Android app is paused, but still
 * delivers network responses, so the owner calls `fireDue()` on each response.
 */
export class DeadlineTimers {
  private readonly timers = new Set<Timer>();

  schedule(delayMs: number, callback: () => void): CancelTimer {
    const cancel = (): void => {
      clearTimeout(nativeTimer);
      this.timers.delete(timer);
    };
    const fire = (): void => {
      cancel();
      callback();
    };
    const timer = { startedAt: Date.now(), delayMs, fire };
    const nativeTimer = setTimeout(fire, delayMs);
    this.timers.add(timer);
    return cancel;
  }

  sleep(durationMs: number): Promise<void> {
    return new Promise((resolve) => this.schedule(durationMs, resolve));
  }

  /** Waits for `task` for at most `timeoutMs`, and resolves with whether it has ended. It keeps running after that. */
  waitWithTimeout(task: Promise<unknown>, timeoutMs: number): Promise<boolean> {
    return new Promise((resolve, reject) => {
      const cancelTimer = this.schedule(timeoutMs, () => resolve(false));
      void task.then(() => resolve(true), reject).finally(cancelTimer);
    });
  }

  fireDue(): void {
    for (const timer of this.timers) {
      if (getElapsedMs(timer.startedAt) >= timer.delayMs) {
        timer.fire();
      }
    }
  }
}
