import { convertTemperature, type TemperatureUnit } from '../temperature';
import { clipIntervals, isWithin, mergeIntervals, type TimeInterval } from '../time/timeInterval';
import { HOUR_MS } from '../time/timeUnits';
import { groupSamples } from './groupSamples';
import type { HistoryDay, RawSample, RunKind, Sample, Sensor } from './history';

/** An air reading that has not changed for this long is taken as a gap in the records. */
const MAX_AIR_SAMPLE_AGE_MS = 8 * HOUR_MS;

/** The samples of an uninterrupted measurement. The last one repeats the reading at its end. */
export type Segment = Sample[];

/** Joins the runs that midnight has split. */
export function listRuns(days: HistoryDay[], kind: RunKind): TimeInterval[] {
  return mergeIntervals(days.flatMap((day) => day.runs[kind]));
}

/** Returns the valid samples of the ascending `days` in `unit`, unrounded. */
export function listSamples(days: HistoryDay[], sensor: Sensor, unit: TemperatureUnit): Sample[] {
  return listRawSamples(days, sensor, unit).filter((sample): sample is Sample => sample.temp !== null);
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
  const samples = listRawSamples(days, sensor, unit);
  const intervals = sensor === 'air' ? listAirIntervals(days, samples) : listRuns(days, sensor);
  return groupSamples(samples, intervals).flatMap((group) =>
    clipIntervals([group], range).flatMap((interval) =>
      splitAtInvalidSamples(clipSamples(group.samples, interval)),
    ),
  );
}

/** Returns the reading that held at `timeMs`, or null outside every segment. */
export function findTemperature(segments: Segment[], timeMs: number): number | null {
  const segment = segments.find((samples) => timeMs <= (samples.at(-1)?.timeMs ?? -Infinity));
  return segment?.filter((sample) => sample.timeMs <= timeMs).at(-1)?.temp ?? null;
}

function listRawSamples(days: HistoryDay[], sensor: Sensor, unit: TemperatureUnit): RawSample[] {
  return days.flatMap((day) =>
    day.samples[sensor].map(({ timeMs, temp }) => ({
      timeMs,
      temp: temp === null ? null : convertTemperature(temp, day.unit, unit),
    })),
  );
}

function listAirIntervals(days: HistoryDay[], samples: RawSample[]): TimeInterval[] {
  const intervals = mergeIntervals(
    samples.map(({ timeMs }) => ({ startMs: timeMs, endMs: timeMs + MAX_AIR_SAMPLE_AGE_MS })),
  );
  return mergeIntervals(days).flatMap((knownRange) => clipIntervals(intervals, knownRange));
}

/** The result starts with the reading that held at `interval.startMs`, and ends with null at `interval.endMs`. */
function clipSamples(samples: RawSample[], interval: TimeInterval): RawSample[] {
  const startTemp = samples.filter(({ timeMs }) => timeMs < interval.startMs).at(-1)?.temp ?? null;
  return [
    { timeMs: interval.startMs, temp: startTemp },
    ...samples.filter(({ timeMs }) => isWithin(timeMs, interval)),
    { timeMs: interval.endMs, temp: null },
  ];
}

function splitAtInvalidSamples(samples: RawSample[]): Segment[] {
  const segments: Segment[] = [];
  let segment: Segment = [];
  for (const { timeMs, temp } of samples) {
    const lastSample = segment.at(-1);
    if (temp !== null) {
      segment.push({ timeMs, temp });
    } else if (lastSample) {
      segments.push([...segment, { timeMs, temp: lastSample.temp }]);
      segment = [];
    }
  }
  return segments;
}
