/** Both values are epoch milliseconds, or both are wall-clock milliseconds. `endMs` is exclusive. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** Joins overlapping and adjacent `intervals`, and orders the result. */
export function mergeIntervals(intervals: TimeInterval[]): TimeInterval[] {
  const merged: TimeInterval[] = [];
  for (const { startMs, endMs } of [...intervals].sort((first, second) => first.startMs - second.startMs)) {
    const previous = merged[merged.length - 1];
    if (previous && startMs <= previous.endMs) {
      previous.endMs = Math.max(previous.endMs, endMs);
    } else {
      merged.push({ startMs, endMs });
    }
  }
  return merged;
}

export function isOverlapping(first: TimeInterval, second: TimeInterval): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

export function isWithin(timeMs: number, { startMs, endMs }: TimeInterval): boolean {
  return startMs <= timeMs && timeMs < endMs;
}

/** Returns the parts of `intervals` that lie within `range`. A reversed or empty interval has none. */
export function clipIntervals(intervals: TimeInterval[], range: TimeInterval): TimeInterval[] {
  return intervals
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(startMs, range.startMs),
      endMs: Math.min(endMs, range.endMs),
    }))
    .filter(({ startMs, endMs }) => startMs < endMs);
}

export function sumDurationsMs(intervals: TimeInterval[]): number {
  return intervals.reduce((totalMs, { startMs, endMs }) => totalMs + endMs - startMs, 0);
}
