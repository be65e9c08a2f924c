import type { ChemistryReading } from '../domain/equipment';

/** A water temperature, setpoint or limit above this value is in °F, whatever unit the controller reports. */
export const MAX_PLAUSIBLE_CELSIUS = 45;

/** Inclusive limits of what the equipment can measure. A sensor without a reading reports 0 or all ones. */
const READING_RANGES = {
  speedRpm: [0, 5_000],
  powerWatts: [0, 10_000],
  flowGpm: [0, 254],
  saltPpm: [1, 12_750],
  outputPercent: [0, 100],
  ph: [0.01, 14],
  orpMillivolts: [1, 2_000],
} as const;

/** Returns `value`, or null when it is absent or outside the range of `quantity`. */
export function toReading(quantity: keyof typeof READING_RANGES, value: number | undefined): number | null {
  const [minimum, maximum] = READING_RANGES[quantity];
  return value !== undefined && value >= minimum && value <= maximum ? value : null;
}

/** Returns null when neither probe has a valid reading. */
export function buildChemistryReading(ph?: number, orpMillivolts?: number): ChemistryReading | null {
  const reading = { ph: toReading('ph', ph), orpMillivolts: toReading('orpMillivolts', orpMillivolts) };
  return reading.ph === null && reading.orpMillivolts === null ? null : reading;
}
