/**
 * Calls `steps` in order, without waiting in between, and resolves when all have ended. A step that throws or rejects
 * is logged, and affects neither the others nor the caller.
 */
export async function runIsolated(...steps: (() => unknown)[]): Promise<void> {
  const results = await Promise.allSettled(steps.map(async (step) => step()));
  for (const result of results) {
    if (result.status === 'rejected') {
      console.error('A service failed', result.reason);
    }
  }
}
