import {
  CIRCUIT_ID_OFFSET,
  EQUIPMENT_FLAG,
  findSimulatedCircuit,
  hasEquipmentFlag,
  type Equipment,
} from './Equipment';

export const MAX_PUMP_COUNT = 8;

/** Flow is proportional to speed, and power to its cube. */
const REFERENCE = { rpm: 2350, watts: 860, gallonsPerMinute: 48 };

export interface PumpReading {
  isRunning: boolean;
  watts: number;
  rpm: number;
  gallonsPerMinute: number;
}

export function listPumpIndexes(equipment: Equipment): number[] {
  return Array.from({ length: MAX_PUMP_COUNT }, (_, pumpIndex) => pumpIndex).filter((pumpIndex) =>
    hasEquipmentFlag(equipment, EQUIPMENT_FLAG.firstPump << pumpIndex),
  );
}

/** A pump runs at the highest preset whose circuit is on. Presets for conditions have no effect. */
export function readPump(equipment: Equipment, pumpIndex: number): PumpReading {
  const speedRatios = (equipment.pumpPresets[pumpIndex] ?? [])
    .filter(({ deviceId }) => findSimulatedCircuit(equipment, deviceId + CIRCUIT_ID_OFFSET)?.isOn)
    .map(({ value, unit }) => value / (unit === 'rpm' ? REFERENCE.rpm : REFERENCE.gallonsPerMinute));
  const speedRatio = Math.max(0, ...speedRatios);
  return {
    isRunning: speedRatio > 0,
    watts: Math.round(REFERENCE.watts * speedRatio ** 3),
    rpm: Math.round(REFERENCE.rpm * speedRatio),
    gallonsPerMinute: Math.round(REFERENCE.gallonsPerMinute * speedRatio),
  };
}
