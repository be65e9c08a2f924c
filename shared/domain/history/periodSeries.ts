import type { BodyKind } from '../controllerState';
import type { TemperatureUnit } from '../temperature';
import { clipIntervals, isWithin, type TimeInterval } from '../time/timeInterval';
import { mapRunKinds, mapSensors, type HistoryDay, type RunKind, type Sensor } from './history';
import { getTemperatureRange, type TemperatureRange } from './historyTotals';
import { buildSegments, findTemperature, listRuns, type Segment } from './temperatureSeries';

/** What a chart draws. Temperatures are in `unit`, unrounded. */
export interface PeriodSeries {
  unit: TemperatureUnit;
  segments: Record<Sensor, Segment[]>;
  ranges: Record<Sensor, TemperatureRange | null>;
  runs: Record<RunKind, TimeInterval[]>;
}

export interface Moment {
  timeMs: number;
  temps: Record<Sensor, number | null>;
  runningBodies: BodyKind[];
  /** The records do not say which body the heater served; the spa takes precedence, as on the controller. */
  heatedBody: BodyKind | null;
}

/** The ascending `days` may begin before `range`. */
export function buildPeriodSeries(
  days: HistoryDay[],
  unit: TemperatureUnit,
  range: TimeInterval,
): PeriodSeries {
  const segments = mapSensors((sensor) => buildSegments(days, sensor, unit, range));
  return {
    unit,
    segments,
    ranges: mapSensors((sensor) => getTemperatureRange(segments[sensor].flat())),
    runs: mapRunKinds((kind) => clipIntervals(listRuns(days, kind), range)),
  };
}

export function describeMoment({ segments, runs }: PeriodSeries, timeMs: number): Moment {
  const isRunning = (kind: RunKind): boolean => runs[kind].some((run) => isWithin(timeMs, run));
  const runningBodies = (['pool', 'spa'] as const).filter(isRunning);
  return {
    timeMs,
    temps: mapSensors((sensor) => findTemperature(segments[sensor], timeMs)),
    runningBodies,
    heatedBody: isRunning('heater') ? (runningBodies.at(-1) ?? null) : null,
  };
}
