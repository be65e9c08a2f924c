export type CancelTimer = () => void;

/** Tracks timeouts so that `dispose` leaves none behind. */
export class Timers {
  private readonly handles = new Set<ReturnType<typeof setTimeout>>();
  private isDisposed = false;

  schedule(delayMs: number, callback: () => void): CancelTimer {
    if (this.isDisposed) {
      return () => undefined;
    }
    const handle = setTimeout(() => {
      this.handles.delete(handle);
      callback();
    }, delayMs);
    this.handles.add(handle);
    return () => {
      clearTimeout(handle);
      this.handles.delete(handle);
    };
  }

  /** Runs `callback` synchronously when `delayMs` is 0, so that a test need not advance its timers. */
  runAfter(delayMs: number, callback: () => void): void {
    if (delayMs === 0) {
      callback();
    } else {
      this.schedule(delayMs, callback);
    }
  }

  wait(delayMs: number): Promise<void> {
    return new Promise((resolve) => this.runAfter(delayMs, resolve));
  }

  dispose(): void {
    this.isDisposed = true;
    this.handles.forEach((handle) => clearTimeout(handle));
    this.handles.clear();
  }
}
