import { mapRunKinds, mapSensors, type RunKind, type Sensor } from '@shared/domain/history/history';
import { splitIntoDays } from '@shared/domain/history/historyDays';

/** Returns the wall-clock milliseconds of a date or a time without a zone, such as "2026-07-09T19:30". */
export function parseWallClock(text: string) {
  return Date.parse(text.includes('T') ? `${text}Z` : text);
}

export function createInterval(start: string, end: string) {
  return { startMs: parseWallClock(start), endMs: parseWallClock(end) };
}

/** Each time is the text that follows `ExampleOptions.month`: "06T19:30". */
export interface ExampleRecords {
  samples?: Partial<Record<Sensor, [time: string, temp: number | null][]>>;
  runs?: Partial<Record<RunKind, [on: string, off: string][]>>;
}

interface ExampleOptions {
  month?: string;
  start?: string;
  end?: string;
  timeZone?: string;
  unit?: 'F' | 'C';
}

/** Splits the records into days; by default those of 6 and 7 July 2026. */
export function createDays(
  { samples = {}, runs = {} }: ExampleRecords,
  { month = '2026-07', start = '06', end = '08', timeZone = 'UTC', unit = 'F' }: ExampleOptions = {},
) {
  const toMs = (time: string) => parseWallClock(`${month}-${time}`);
  const records = {
    unit,
    samples: mapSensors((sensor) =>
      (samples[sensor] ?? []).map(([time, temp]) => ({ timeMs: toMs(time), temp })),
    ),
    runs: mapRunKinds((kind) =>
      (runs[kind] ?? []).map(([on, off]) => ({ startMs: toMs(on), endMs: toMs(off) })),
    ),
  };
  return splitIntoDays(
    records,
    { startMs: toMs(start), endMs: toMs(end) },
    { timeZone, adjustsForDst: true },
  );
}
