/** In these readings, null means not installed, not measured, invalid or refused by the adapter. */
export interface PumpReading {
  /** 1-based, as on the controller's panel. */
  pumpNumber: number;
  name: string | null;
  isRunning: boolean | null;
  speedRpm: number | null;
  powerWatts: number | null;
  flowGpm: number | null;
}

export interface ChlorinatorReading {
  saltPpm: number | null;
  poolOutputPercent: number | null;
  spaOutputPercent: number | null;
  isSuperChlorinating: boolean;
}

export interface ChemistryReading {
  ph: number | null;
  orpMillivolts: number | null;
}

export type DelayKind = 'pool' | 'spa' | 'cleaner' | 'valve' | 'heater' | 'freeze';

export interface EquipmentReadings {
  pumps: PumpReading[];
  chlorinator: ChlorinatorReading | null;
  chemistry: ChemistryReading | null;
  activeDelays: DelayKind[];
}
