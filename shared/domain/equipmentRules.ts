import type { ChemistryReading, EquipmentReadings } from './equipment';

export type ChemistryQuantity = keyof ChemistryReading;

/** Inclusive. */
export const USUAL_RANGES: Record<ChemistryQuantity, { minimum: number; maximum: number }> = {
  ph: { minimum: 7.2, maximum: 7.8 },
  orpMillivolts: { minimum: 650, maximum: 800 },
};

export type RangeLevel = 'low' | 'usual' | 'high';

export function classifyChemistry(quantity: ChemistryQuantity, value: number): RangeLevel {
  const { minimum, maximum } = USUAL_RANGES[quantity];
  if (value < minimum) {
    return 'low';
  }
  return value > maximum ? 'high' : 'usual';
}

/** Returns 0..1 on a scale whose middle third is the usual range. */
export function getRangePosition(quantity: ChemistryQuantity, value: number): number {
  const { minimum, maximum } = USUAL_RANGES[quantity];
  const position = (1 + (value - minimum) / (maximum - minimum)) / 3;
  return Math.min(1, Math.max(0, position));
}

/** Removes each device that has no valid value. */
export function omitUnreadDevices(readings: EquipmentReadings): EquipmentReadings {
  const { pumps, chlorinator } = readings;
  const hasValue = (...values: unknown[]): boolean => values.some((value) => value !== null);
  const isChlorinatorRead =
    chlorinator !== null &&
    hasValue(chlorinator.saltPpm, chlorinator.poolOutputPercent, chlorinator.spaOutputPercent);
  return {
    ...readings,
    pumps: pumps.filter((pump) => hasValue(pump.isRunning, pump.speedRpm, pump.powerWatts, pump.flowGpm)),
    chlorinator: isChlorinatorRead ? chlorinator : null,
  };
}

export function hasAnyReading({ pumps, chlorinator, chemistry, activeDelays }: EquipmentReadings): boolean {
  return pumps.length > 0 || chlorinator !== null || chemistry !== null || activeDelays.length > 0;
}
