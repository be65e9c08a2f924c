import { MINUTE_MS } from '../time/timeUnits';
import { mapRunKinds, type HistoryDay, type RunKind, type Sample } from './history';
import { hasRecords, isDayComplete } from './historyDays';

export interface TemperatureRange {
  min: number;
  max: number;
}

/** Rounds each sum once, so the total of a week can differ from the sum of its rounded days. */
export function sumRunMinutes(days: HistoryDay[]): Record<RunKind, number> {
  return mapRunKinds((kind) => Math.round(sumRunMs(days, kind) / MINUTE_MS));
}

export function sumRunMs(days: HistoryDay[], kind: RunKind): number {
  return days.reduce((totalMs, day) => totalMs + day.runMs[kind], 0);
}

/** Returns null without samples. */
export function getTemperatureRange(samples: Sample[]): TemperatureRange | null {
  if (samples.length === 0) {
    return null;
  }
  return samples.reduce(
    ({ min, max }, { temp }) => ({ min: Math.min(min, temp), max: Math.max(max, temp) }),
    {
      min: Infinity,
      max: -Infinity,
    },
  );
}

/** Averages over the whole days that have records. Returns null for fewer than two. */
export function getDailyAverageMinutes(days: HistoryDay[], kind: RunKind): number | null {
  const countedDays = days.filter((day) => isDayComplete(day) && hasRecords(day));
  return countedDays.length < 2
    ? null
    : Math.round(sumRunMs(countedDays, kind) / countedDays.length / MINUTE_MS);
}
