import type { ChemistryReading } from '../domain/equipment/chemistry';
import { MAX_OUTPUT_PERCENT, MAX_SUPER_CHLORINATION_HOURS } from '../domain/equipment/chlorinator';
import type { TargetLimits } from '../domain/target';
import type { TemperatureUnit } from '../domain/temperature';
import { isSettableYear } from '../domain/time/clockSync';
import { fromWallClockMs, toWallClockMs, type WallClockTime } from '../domain/time/wallClockTime';

type Range = readonly [minimum: number, maximum: number];

/** Inclusive. A shorted sensor reads 255 and an open one 0 °F. */
const TEMPERATURE_RANGES = {
  water: { F: [20, 120], C: [-7, 49] },
  air: { F: [-50, 150], C: [-46, 66] },
  target: { F: [40, 113], C: [4, 45] },
} as const;

/** The limits of every known controller, for an adapter that reports none or impossible ones. */
export const STANDARD_TARGET_LIMITS: Record<TemperatureUnit, TargetLimits> = {
  F: { minTarget: 40, maxTarget: 104 },
  C: { minTarget: 4, maxTarget: 40 },
};

/** Inclusive limits of what the equipment can measure. A sensor without a reading reports 0 or all ones. */
const READING_RANGES = {
  speedRpm: [0, 5_000],
  powerWatts: [0, 10_000],
  flowGpm: [0, 254],
  saltPpm: [1, 12_750],
  outputPercent: [0, MAX_OUTPUT_PERCENT],
  superChlorinationHours: [0, MAX_SUPER_CHLORINATION_HOURS],
  ph: [0.01, 14],
  orpMillivolts: [1, 2_000],
} as const;

/** Returns `value`, or null when it is absent or outside the range of `quantity`. */
export function toReading(quantity: keyof typeof READING_RANGES, value: number | undefined): number | null {
  return selectInRange(value, READING_RANGES[quantity]);
}

/** Returns `value` in whole degrees, or null when it is absent or impossible in `unit`. */
export function toTemperature(
  quantity: keyof typeof TEMPERATURE_RANGES,
  value: number | undefined,
  unit: TemperatureUnit,
): number | null {
  return selectInRange(value && Math.round(value), TEMPERATURE_RANGES[quantity][unit]);
}

/** True for a target or limit that is possible in °F only, whatever unit the controller reports. */
export function isFahrenheitTarget(value: number): boolean {
  return toTemperature('target', value, 'F') !== null && toTemperature('target', value, 'C') === null;
}

/** Returns `time`, or null when no controller can show it, as with month 65535 or 30 February. */
export function toWallClockTime(time: WallClockTime): WallClockTime | null {
  const normalized = fromWallClockMs(toWallClockMs(time));
  const fieldNames = Object.keys(normalized) as (keyof WallClockTime)[];
  return isSettableYear(time.year) && fieldNames.every((name) => normalized[name] === time[name])
    ? time
    : null;
}

/** Returns null when neither probe has a valid reading. */
export function buildChemistryReading(ph?: number, orpMillivolts?: number): ChemistryReading | null {
  const reading = { ph: toReading('ph', ph), orpMillivolts: toReading('orpMillivolts', orpMillivolts) };
  return reading.ph === null && reading.orpMillivolts === null ? null : reading;
}

function selectInRange(value: number | undefined, [minimum, maximum]: Range): number | null {
  return value !== undefined && value >= minimum && value <= maximum ? value : null;
}
