const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;
const JITTER_FRACTION = 0.2;

/** Returns a delay that doubles with `retryIndex` (0-based) from 1 s to 30 s, shortened by up to 20%. */
export function getBackoffDelayMs(retryIndex: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** retryIndex, MAX_DELAY_MS);
  return Math.round(delayMs * (1 - JITTER_FRACTION * Math.random()));
}
