import { PUMP_LIMITS, type PumpCondition, type PumpPreset, type PumpUnit } from '../domain/equipment/pump';

const UNUSED_DEVICE_ID = 0;
const FIRST_CONDITION_DEVICE_ID = 128;
const CONDITION_DEVICE_IDS: [PumpCondition, number[]][] = [
  ['solar', [128, 158]],
  ['heater', [129, 130, 131, 155, 156, 157]],
  ['freeze', [132, 159]],
];

interface PresetRecord {
  presetIndex: number;
  /** The number of a circuit or a condition on the controller's bus. */
  deviceId: number;
  value: number | undefined;
  unit: PumpUnit;
}

/** Returns null for an unused preset. The adapter's circuit ids are the device ids plus `circuitIdOffset`. */
export function buildPumpPreset(record: PresetRecord, circuitIdOffset: number): PumpPreset | null {
  const { presetIndex, deviceId, value = NaN, unit } = record;
  if (deviceId === UNUSED_DEVICE_ID) {
    return null;
  }
  const speed = { value: value > 0 && value <= PUMP_LIMITS[unit].maximum ? value : null, unit };
  if (deviceId < FIRST_CONDITION_DEVICE_ID) {
    return { presetIndex, circuitId: deviceId + circuitIdOffset, ...speed };
  }
  const condition = CONDITION_DEVICE_IDS.find(([, deviceIds]) => deviceIds.includes(deviceId))?.[0];
  return { presetIndex, condition: condition ?? 'other', ...speed };
}
