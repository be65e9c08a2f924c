import { convertTemperature, type TemperatureUnit } from '../temperature';
import { clipIntervals, isWithin, mergeIntervals, type TimeInterval } from '../time/timeInterval';
import { HOUR_MS } from '../time/timeUnits';
import { groupSamples } from './groupSamples';
import type { HistoryDay, RunKind, Sample, Sensor } from './history';

/** An air reading that has not changed for this long is taken as a gap in the records. */
const MAX_AIR_SAMPLE_AGE_MS = 8 * HOUR_MS;

/** The samples of an uninterrupted measurement. The last one repeats the reading at its end. */
export type Segment = Sample[];

/** Joins the runs that midnight has split. */
export function listRuns(days: HistoryDay[], kind: RunKind): TimeInterval[] {
  return mergeIntervals(days.flatMap((day) => day.runs[kind]));
}

/** Returns the samples of the ascending `days` in `unit`, unrounded. */
export function listSamples(days: HistoryDay[], sensor: Sensor, unit: TemperatureUnit): Sample[] {
  return days.flatMap((day) =>
    day.samples[sensor].map(({ timeMs, temp }) => ({
      timeMs,
      temp: convertTemperature(temp, day.unit, unit),
    })),
  );
}

/**
 * Returns the parts of `range` in which `sensor` measured; for water, while its body ran. The ascending `days` may
 * begin before `range`, which then starts with the reading that held at that time.
 */
export function buildSegments(
  days: HistoryDay[],
  sensor: Sensor,
  unit: TemperatureUnit,
  range: TimeInterval,
): Segment[] {
  const samples = listSamples(days, sensor, unit);
  const intervals = sensor === 'air' ? listAirIntervals(days, samples) : listRuns(days, sensor);
  return groupSamples(samples, intervals).flatMap((group) =>
    clipIntervals([group], range)
      .map((interval) => buildSegment(group.samples, interval))
      .filter((segment) => segment.length > 0),
  );
}

/** Returns the reading that held at `timeMs`, or null outside every segment. */
export function findTemperature(segments: Segment[], timeMs: number): number | null {
  const segment = segments.find((samples) => timeMs <= (samples.at(-1)?.timeMs ?? -Infinity));
  return segment?.filter((sample) => sample.timeMs <= timeMs).at(-1)?.temp ?? null;
}

function listAirIntervals(days: HistoryDay[], samples: Sample[]): TimeInterval[] {
  const intervals = mergeIntervals(
    samples.map(({ timeMs }) => ({ startMs: timeMs, endMs: timeMs + MAX_AIR_SAMPLE_AGE_MS })),
  );
  return mergeIntervals(days).flatMap((knownRange) => clipIntervals(intervals, knownRange));
}

function buildSegment(samples: Sample[], interval: TimeInterval): Segment {
  const earlierSample = samples.filter(({ timeMs }) => timeMs < interval.startMs).at(-1);
  const segment = [
    ...(earlierSample ? [{ ...earlierSample, timeMs: interval.startMs }] : []),
    ...samples.filter(({ timeMs }) => isWithin(timeMs, interval)),
  ];
  const lastSample = segment.at(-1);
  return lastSample ? [...segment, { ...lastSample, timeMs: interval.endMs }] : [];
}
