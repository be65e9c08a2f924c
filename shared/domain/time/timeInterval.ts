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
