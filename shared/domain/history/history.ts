import { z } from 'zod';
import { temperatureUnitSchema } from '../temperature';

// Every time in this directory is the controller's wall clock, on the axis of `toWallClockMs`.

export const sensorSchema = z.enum(['pool', 'spa', 'air']);
export type Sensor = z.infer<typeof sensorSchema>;

/** 'solar' includes a heat pump. A 'heater' or 'solar' run does not say which body it heated. */
export const runKindSchema = z.enum(['pool', 'solar', 'spa', 'heater', 'lights']);
export type RunKind = z.infer<typeof runKindSchema>;

/** The adapter stores a sample when the reading changes, so `temp` holds until the next one. */
const rawSampleSchema = z.object({
  timeMs: z.number(),
  /** Null for an impossible reading. */
  temp: z.number().nullable(),
});
export type RawSample = z.infer<typeof rawSampleSchema>;
export type Sample = RawSample & { temp: number };

/** The adapter's records as they arrive: runs can overlap, repeat, be reversed or exceed the requested range. */
const historyRecordsSchema = z.object({
  unit: temperatureUnitSchema,
  samples: z.record(sensorSchema, z.array(rawSampleSchema)),
  runs: z.record(runKindSchema, z.array(z.object({ startMs: z.number(), endMs: z.number() }))),
});
export type HistoryRecords = z.infer<typeof historyRecordsSchema>;

/** One day's records, in order and within the day. Runs are disjoint, and water samples lie within their body's runs. */
export const historyDaySchema = historyRecordsSchema.extend({
  /** Midnight. */
  startMs: z.number(),
  /** The next midnight, or the time of the request for a day that had not ended. */
  endMs: z.number(),
  /** Elapsed time, which differs from the length of `runs` when daylight saving time begins or ends. */
  runMs: z.record(runKindSchema, z.number()),
  /** The day had not ended in the pool's time zone when it was read, so a clock that was ahead can return to it. */
  isProvisional: z.boolean().optional(),
});
export type HistoryDay = z.infer<typeof historyDaySchema>;

export function mapSensors<T>(getValue: (sensor: Sensor) => T): Record<Sensor, T> {
  return { pool: getValue('pool'), spa: getValue('spa'), air: getValue('air') };
}

export function mapRunKinds<T>(getValue: (kind: RunKind) => T): Record<RunKind, T> {
  return {
    pool: getValue('pool'),
    spa: getValue('spa'),
    heater: getValue('heater'),
    solar: getValue('solar'),
    lights: getValue('lights'),
  };
}
