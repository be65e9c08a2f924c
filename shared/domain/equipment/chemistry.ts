import type { Body } from '../controllerState';

/** Null means not measured or invalid. */
export interface ChemistryReading {
  ph: number | null;
  orpMillivolts: number | null;
}

/** Most urgent first: a fault or an empty tank explains the levels that follow from it. */
const CHEMISTRY_ALARMS = [
  'probeFault',
  'noFlow',
  'phTankEmpty',
  'orpTankEmpty',
  'phHigh',
  'phLow',
  'orpHigh',
  'orpLow',
] as const;

/** 'unidentified': the status reports an alarm, and the adapter has refused its details. */
export type ChemistryAlarm = (typeof CHEMISTRY_ALARMS)[number] | 'unidentified';

/** The chemistry controller also reports 'noFlow' while the pump is meant to be off. */
export function listActiveAlarms(
  isReported: (alarm: (typeof CHEMISTRY_ALARMS)[number]) => boolean,
  bodies: Body[],
): ChemistryAlarm[] {
  const isCirculating = bodies.some((body) => body.isCirculating);
  return CHEMISTRY_ALARMS.filter((alarm) => isReported(alarm) && (alarm !== 'noFlow' || isCirculating));
}

/** Inclusive. */
export const USUAL_RANGES = {
  ph: { minimum: 7.2, maximum: 7.8 },
  orpMillivolts: { minimum: 650, maximum: 800 },
  saltPpm: { minimum: 2_900, maximum: 4_200 },
};

export type WaterQuantity = keyof typeof USUAL_RANGES;

export function classifyLevel(quantity: WaterQuantity, value: number): 'low' | 'usual' | 'high' {
  const { minimum, maximum } = USUAL_RANGES[quantity];
  if (value < minimum) {
    return 'low';
  }
  return value > maximum ? 'high' : 'usual';
}

/** Returns 0..1 on a scale whose middle third is the usual range. */
export function getRangePosition(quantity: WaterQuantity, value: number): number {
  const { minimum, maximum } = USUAL_RANGES[quantity];
  const position = (1 + (value - minimum) / (maximum - minimum)) / 3;
  return Math.min(1, Math.max(0, position));
}
