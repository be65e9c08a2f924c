type Hook<Arguments extends unknown[]> = (...hookArguments: Arguments) => void | Promise<void>;

/** Like an event, except that the caller waits for the listeners. */
export class HookList<Arguments extends unknown[] = []> {
  private readonly hooks: Hook<Arguments>[] = [];

  add(hook: Hook<Arguments>): void {
    this.hooks.push(hook);
  }

  /** Runs all hooks concurrently. A hook that fails is logged and stops neither the others nor the caller. */
  async run(...hookArguments: Arguments): Promise<void> {
    const results = await Promise.allSettled(this.hooks.map(async (hook) => hook(...hookArguments)));
    for (const result of results) {
      if (result.status === 'rejected') {
        console.error('A hook failed', result.reason);
      }
    }
  }
}
