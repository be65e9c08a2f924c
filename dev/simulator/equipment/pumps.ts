import { EQUIPMENT_FLAG, hasEquipmentFlag, type Equipment } from './Equipment';
import { isCirculating } from './water';

export const MAX_PUMP_COUNT = 8;

export interface PumpReading {
  isRunning: boolean;
  watts: number;
  rpm: number;
  gallonsPerMinute: number;
}

const STOPPED: PumpReading = { isRunning: false, watts: 0, rpm: 0, gallonsPerMinute: 0 };
const READING_BY_BODY = {
  pool: { isRunning: true, watts: 860, rpm: 2350, gallonsPerMinute: 48 },
  spa: { isRunning: true, watts: 1640, rpm: 2950, gallonsPerMinute: 66 },
};

export function listPumpIndexes(equipment: Equipment): number[] {
  return Array.from({ length: MAX_PUMP_COUNT }, (_, pumpIndex) => pumpIndex).filter((pumpIndex) =>
    hasEquipmentFlag(equipment, EQUIPMENT_FLAG.firstPump << pumpIndex),
  );
}

/** Pump 0 is the filter pump; the others never run. */
export function readPump(equipment: Equipment, pumpIndex: number): PumpReading {
  const body = equipment.bodies.find((candidate) => isCirculating(equipment, candidate));
  return pumpIndex === 0 && body ? READING_BY_BODY[body.kind] : STOPPED;
}
