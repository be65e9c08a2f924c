import type { ClockOffset } from '../time/clockOffset';
import { fromZonedWallClockMs, toZonedWallClockMs } from '../time/clockZone';
import {
  clipIntervals,
  isWithin,
  mergeIntervals,
  sumDurationsMs,
  type TimeInterval,
} from '../time/timeInterval';
import { DAY_MS, floorToDay, HOUR_MS, MINUTE_MS, WEEK_MS } from '../time/timeUnits';
import { groupSamples } from './groupSamples';
import { mapRunKinds, mapSensors, type HistoryDay, type HistoryRecords, type RawSample } from './history';

/** A longer range can take the adapter more than the request's timeout. */
const MAX_REQUEST_MS = WEEK_MS;
/** The adapter's clock jitters, so a run can end up to this long before it starts. */
const MAX_JITTER_MS = MINUTE_MS;

/** Returns the midnight of each day that `range` touches. */
export function listDayStarts({ startMs, endMs }: TimeInterval): number[] {
  const firstDayMs = floorToDay(startMs);
  const dayCount = Math.max(0, Math.ceil((endMs - firstDayMs) / DAY_MS));
  return Array.from({ length: dayCount }, (_, index) => firstDayMs + index * DAY_MS);
}

/** Groups the ascending `dayStarts` into ranges of up to seven consecutive days, the newest first. */
export function planRequestRanges(dayStarts: number[]): TimeInterval[] {
  const ranges: TimeInterval[] = [];
  for (const startMs of [...dayStarts].reverse()) {
    const range = ranges.at(-1);
    if (range?.startMs === startMs + DAY_MS && range.endMs - startMs <= MAX_REQUEST_MS) {
      range.startMs = startMs;
    } else {
      ranges.push({ startMs, endMs: startMs + DAY_MS });
    }
  }
  return ranges;
}

/** Returns one day for each that `range` touches. `range` starts at a midnight. `clock.timeZone` is the pool's. */
export function splitIntoDays(
  records: HistoryRecords,
  range: TimeInterval,
  clock: Pick<ClockOffset, 'timeZone' | 'adjustsForDst'>,
): HistoryDay[] {
  // A clock that ignores daylight saving time neither skips nor repeats an hour.
  const timeZone = clock.adjustsForDst ? clock.timeZone : 'UTC';
  const runs = mapRunKinds((kind) => mergeIntervals(clipIntervals(records.runs[kind], range)));
  const epochRuns = mapRunKinds((kind) => {
    const intervals = records.runs[kind].map((run) => toEpochInterval(run, timeZone));
    return mergeIntervals(clipIntervals(intervals, toEpochInterval(range, timeZone)));
  });
  const samples = mapSensors((sensor) =>
    selectSamples(records.samples[sensor], sensor === 'air' ? [range] : runs[sensor]),
  );
  return listDayStarts(range).map((startMs) => {
    const day = { startMs, endMs: Math.min(startMs + DAY_MS, range.endMs) };
    const epochDay = toEpochInterval(day, timeZone);
    return {
      ...day,
      unit: records.unit,
      samples: mapSensors((sensor) => samples[sensor].filter(({ timeMs }) => isWithin(timeMs, day))),
      runs: mapRunKinds((kind) => clipIntervals(runs[kind], day)),
      runMs: mapRunKinds((kind) => sumDurationsMs(clipIntervals(epochRuns[kind], epochDay))),
    };
  });
}

export function isDayComplete({ startMs, endMs }: HistoryDay): boolean {
  return endMs === startMs + DAY_MS;
}

export function hasRecords({ samples, runs }: HistoryDay): boolean {
  return [...Object.values(samples), ...Object.values(runs)].some((list) => list.length > 0);
}

export function hasInvalidSamples({ samples }: HistoryDay): boolean {
  return Object.values(samples).some((list) => list.some(({ temp }) => temp === null));
}

/** Returns the samples within `intervals`: in order, and one for each time. */
function selectSamples(samples: RawSample[], intervals: TimeInterval[]): RawSample[] {
  const distinctSamples = [...samples]
    .sort((first, second) => first.timeMs - second.timeMs)
    .filter(({ timeMs }, index, sorted) => timeMs !== sorted[index + 1]?.timeMs);
  return groupSamples(distinctSamples, intervals).flatMap((group) => group.samples);
}

/** A run from 01:50 to 01:10 on the night that repeats that hour ends in the second occurrence. */
function toEpochInterval({ startMs, endMs }: TimeInterval, timeZone: string): TimeInterval {
  const firstEndAt = fromZonedWallClockMs(endMs, timeZone);
  const endsInRepeatedHour =
    startMs - endMs > MAX_JITTER_MS && toZonedWallClockMs(firstEndAt + HOUR_MS, timeZone) === endMs;
  return {
    startMs: fromZonedWallClockMs(startMs, timeZone),
    endMs: endsInRepeatedHour ? firstEndAt + HOUR_MS : firstEndAt,
  };
}
