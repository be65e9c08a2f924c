import type { TimeInterval } from '../time/timeInterval';
import type { Sample } from './history';

export interface SampleGroup extends TimeInterval {
  samples: Sample[];
}

/** Returns each of the ascending, disjoint `intervals` with the ascending `samples` that lie within it. */
export function groupSamples(samples: Sample[], intervals: TimeInterval[]): SampleGroup[] {
  let index = 0;
  const advanceTo = (timeMs: number): number => {
    while ((samples[index]?.timeMs ?? Infinity) < timeMs) {
      index += 1;
    }
    return index;
  };
  return intervals.map(({ startMs, endMs }) => ({
    startMs,
    endMs,
    samples: samples.slice(advanceTo(startMs), advanceTo(endMs)),
  }));
}
