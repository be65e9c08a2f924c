import type { TimeInterval } from '../time/timeInterval';
import type { RawSample, Sample } from './history';

export interface SampleGroup<T = Sample> extends TimeInterval {
  samples: T[];
}

/** Returns each of the ascending, disjoint `intervals` with the ascending `samples` that lie within it. */
export function groupSamples<T extends RawSample>(samples: T[], intervals: TimeInterval[]): SampleGroup<T>[] {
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
