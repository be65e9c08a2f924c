import { z } from 'zod';

export const MAX_OUTPUT_PERCENT = 100;
export const MAX_SUPER_CHLORINATION_HOURS = 72;

/** A spa's output is usually below this, where one percent matters. */
const FINE_STEP_LIMIT_PERCENT = 20;
const COARSE_STEP_PERCENT = 5;

/** The controller takes these four values in one write. */
export interface ChlorinatorSettings {
  poolOutputPercent: number;
  spaOutputPercent: number;
  isSuperChlorinating: boolean;
  /** The whole hours that are left while `isSuperChlorinating`. */
  superChlorinationHours: number;
}

/** Null means missing or invalid. */
export type ReportedChlorinatorSettings = {
  [Name in keyof ChlorinatorSettings]: ChlorinatorSettings[Name] | null;
};

/** `spaOutputPercent` is also null without a spa, and `superChlorinationHours` while that is off. */
export type ChlorinatorReading = ReportedChlorinatorSettings & { saltPpm: number | null };

/** Holds only the values that the owner has touched. */
export const chlorinatorChangeSchema = z.object({
  poolOutputPercent: z.number().optional(),
  spaOutputPercent: z.number().optional(),
  /** 0 stops super-chlorination. */
  superChlorinationHours: z.number().optional(),
});
export type ChlorinatorChange = z.infer<typeof chlorinatorChangeSchema>;

/** Returns a message that names the first value of `change` that is out of range, or null. */
export function validateChlorinatorChange(change: ChlorinatorChange): string | null {
  for (const [name, value] of Object.entries(change)) {
    const maximum = name === 'superChlorinationHours' ? MAX_SUPER_CHLORINATION_HOURS : MAX_OUTPUT_PERCENT;
    if (!Number.isInteger(value) || value < 0 || value > maximum) {
      return `${name} ${value} is not a whole number in 0..${maximum}`;
    }
  }
  return null;
}

export function applyChlorinatorChange<Settings extends ReportedChlorinatorSettings>(
  settings: Settings,
  change: ChlorinatorChange,
): Settings {
  const hours = change.superChlorinationHours;
  const isSuperChlorinating = hours === undefined ? settings.isSuperChlorinating : hours > 0;
  return { ...settings, ...change, isSuperChlorinating };
}

/** Returns undefined when a changed value is unknown. Does not compare the hours, which count down. */
export function isChlorinatorChangeApplied(
  change: ChlorinatorChange,
  settings: ReportedChlorinatorSettings,
): boolean | undefined {
  const expectedSettings = applyChlorinatorChange(settings, change);
  const differingValues = (['poolOutputPercent', 'spaOutputPercent', 'isSuperChlorinating'] as const)
    .filter((name) => settings[name] !== expectedSettings[name])
    .map((name) => settings[name]);
  return differingValues.includes(null) ? undefined : differingValues.length === 0;
}

export function hasAllSettings(settings: ReportedChlorinatorSettings): settings is ChlorinatorSettings {
  return !Object.values(settings).includes(null);
}

/** Returns the next output above (1) or below (-1) `percent`, or null at a limit. */
export function stepOutputPercent(percent: number, direction: 1 | -1): number | null {
  const nextPercent = percent + direction;
  if (nextPercent < 0 || nextPercent > MAX_OUTPUT_PERCENT) {
    return null;
  }
  const isSelectable = nextPercent <= FINE_STEP_LIMIT_PERCENT || nextPercent % COARSE_STEP_PERCENT === 0;
  return isSelectable ? nextPercent : stepOutputPercent(nextPercent, direction);
}
