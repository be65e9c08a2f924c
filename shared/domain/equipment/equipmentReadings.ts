import type { ChemistryAlarm, ChemistryReading } from './chemistry';
import type { ChlorinatorReading } from './chlorinator';
import type { PumpReading } from './pump';

export type DelayKind = 'pool' | 'spa' | 'cleaner' | 'valve' | 'heater' | 'freeze';

/** A device that is not installed, or whose request the adapter has refused, is null or absent. */
export interface EquipmentReadings {
  pumps: PumpReading[];
  chlorinator: ChlorinatorReading | null;
  chemistry: ChemistryReading | null;
  chemistryAlarms: ChemistryAlarm[];
  activeDelays: DelayKind[];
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
    pumps: pumps.filter((pump) =>
      hasValue(pump.isRunning, pump.speedRpm, pump.powerWatts, pump.flowGpm, ...pump.presets),
    ),
    chlorinator: isChlorinatorRead ? chlorinator : null,
  };
}

export function hasAnyReading(readings: EquipmentReadings): boolean {
  const { pumps, chlorinator, chemistry, chemistryAlarms, activeDelays } = readings;
  return [...pumps, chlorinator, chemistry, ...chemistryAlarms, ...activeDelays].some(
    (item) => item !== null,
  );
}
