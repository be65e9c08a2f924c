/** Runs tasks one at a time, in the order of their `enqueue` calls. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  /** Settles like `task`. A rejection does not affect later tasks. */
  enqueue<T>(task: () => Promise<T>): Promise<T> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}
