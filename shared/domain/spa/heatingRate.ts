import { z } from 'zod';
import { heatSourceSchema } from '../controllerState';
import { temperatureUnitSchema, type TemperatureUnit } from '../temperature';
import { HOUR_MS, MINUTE_MS } from '../time/timeUnits';

const FAHRENHEIT_PER_DEGREE: Record<TemperatureUnit, number> = { F: 1, C: 1.8 };

/** A thermostat lets the water fall this far below the target before it heats again. */
export const THERMOSTAT_BAND: Record<TemperatureUnit, number> = { F: 2, C: 1 };

/** A rate needs this rise between two exact samples, and as much again for each inexact one. */
const MIN_RISE_DEGREES = 2;
const MIN_MEASUREMENT_MS = 2 * MINUTE_MS;
/** The remembered rate counts as much as this measured rise. */
const REMEMBERED_WEIGHT_F = 3;

/** No spa heats faster, so a faster rise is the sensor passing from the pipes' water to the spa's. */
const MAX_RATE_F_PER_HOUR = 120;
/** The heater has slowed down when its latest degree took this many times longer than the average one. */
const SLOWDOWN_FACTOR = 2;

/** Heating has stalled when one degree takes this many times longer than expected. */
const STALL_FACTOR = 3;
const MIN_STALL_MS = 15 * MINUTE_MS;
/** Until a rate is known, anything slower than this counts as a stall. */
const MIN_RATE_F_PER_HOUR = 2;

const sampleSchema = z.object({
  /** Epoch milliseconds. */
  at: z.number(),
  /** A whole number in the run's unit. */
  reading: z.number(),
  /** The app saw the reading rise by one degree at `at`, so the water was exactly at the threshold of `reading`. */
  isExact: z.boolean(),
});
export type HeatingSample = z.infer<typeof sampleSchema>;

/** A period of uninterrupted heating from one source. */
export const heatingRunSchema = z.object({
  source: heatSourceSchema,
  unit: temperatureUnitSchema,
  /** °F an hour, from earlier runs. */
  rememberedRate: z.number().positive().nullable(),
  first: sampleSchema,
  latest: sampleSchema,
  /** °F an hour between the two latest samples, when both are exact. */
  latestRate: z.number().positive().nullable().default(null),
});
export type HeatingRun = z.infer<typeof heatingRunSchema>;

export function startRun(
  sample: HeatingSample,
  { source, unit, rememberedRate }: Pick<HeatingRun, 'source' | 'unit' | 'rememberedRate'>,
): HeatingRun {
  return { source, unit, rememberedRate, first: sample, latest: sample, latestRate: null };
}

/** Adds a `sample` that is higher than the run's latest one. */
export function extendRun(run: HeatingRun, sample: HeatingSample): HeatingRun {
  const { first, latest, unit } = run;
  const riseF = (sample.reading - latest.reading) * FAHRENHEIT_PER_DEGREE[unit];
  const stepRate = riseF / ((sample.at - latest.at) / HOUR_MS);
  const isFirstExactSample = sample.isExact && !first.isExact && first.at === latest.at;
  if (isFirstExactSample || stepRate > MAX_RATE_F_PER_HOUR) {
    return startRun(sample, run);
  }
  return { ...run, latest: sample, latestRate: latest.isExact && sample.isExact ? stepRate : null };
}

/** Returns the run's average in °F an hour, or null when there is no remembered rate and too little data. */
export function getAverageRate({ first, latest, unit, rememberedRate }: HeatingRun): number | null {
  const riseDegrees = getSampleTemp(latest) - getSampleTemp(first);
  const durationMs = latest.at - first.at;
  const inexactCount = [first, latest].filter((sample) => !sample.isExact).length;
  if (riseDegrees < MIN_RISE_DEGREES * (1 + inexactCount) || durationMs < MIN_MEASUREMENT_MS) {
    return rememberedRate;
  }
  const riseF = riseDegrees * FAHRENHEIT_PER_DEGREE[unit];
  const measuredRate = riseF / (durationMs / HOUR_MS);
  return rememberedRate === null
    ? measuredRate
    : (measuredRate * riseF + rememberedRate * REMEMBERED_WEIGHT_F) / (riseF + REMEMBERED_WEIGHT_F);
}

/** Returns the epoch milliseconds at which the reading will show `targetTemp`, or null without a rate. */
export function predictReadyAt(run: HeatingRun, targetTemp: number, now: number): number | null {
  const rate = getExpectedRate(run);
  if (rate === null) {
    return null;
  }
  const degreeMs = getDegreeMs(rate, run.unit);
  const extrapolatedAt = run.latest.at + (targetTemp - getSampleTemp(run.latest)) * degreeMs;
  // Until the reading steps up, the water is below the next threshold, however long that takes.
  const earliestAt = now + (targetTemp - run.latest.reading - 1) * degreeMs;
  return Math.max(extrapolatedAt, earliestAt);
}

/** True when the water took far too long to get from the run's latest sample to `reading`. */
export function hasStalled(run: HeatingRun, reading: number, now: number): boolean {
  const rate = getExpectedRate(run);
  const slowestRate = rate === null ? MIN_RATE_F_PER_HOUR : rate / STALL_FACTOR;
  const degreeCount = Math.max(1, reading - run.latest.reading);
  return now - run.latest.at > Math.max(MIN_STALL_MS, degreeCount * getDegreeMs(slowestRate, run.unit));
}

/** Returns the °F an hour at which the remaining degrees should rise. */
function getExpectedRate(run: HeatingRun): number | null {
  const averageRate = getAverageRate(run);
  const { latestRate } = run;
  const hasSlowed = averageRate !== null && latestRate !== null && latestRate * SLOWDOWN_FACTOR < averageRate;
  return hasSlowed ? latestRate : averageRate;
}

/** An inexact sample lies between the threshold of its reading and the next one. */
function getSampleTemp({ reading, isExact }: HeatingSample): number {
  return isExact ? reading : reading + 0.5;
}

export function getDegreeMs(rateFPerHour: number, unit: TemperatureUnit): number {
  return (FAHRENHEIT_PER_DEGREE[unit] / rateFPerHour) * HOUR_MS;
}
