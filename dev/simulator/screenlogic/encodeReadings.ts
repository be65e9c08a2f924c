import {
  EQUIPMENT_FLAG,
  hasEquipmentFlag,
  type Equipment,
  type SimulatedPreset,
} from '../equipment/Equipment';
import { listPumpIndexes, readPump } from '../equipment/pumps';
import { getAlarmFlags, getSuperChlorinationHours } from '../equipment/waterCare';
import { SALT_PPM_PER_UNIT } from './encodeState';
import { PayloadWriter } from './wire';

const PUMP_TYPE = { none: 0, variableSpeedAndFlow: 3 };
const INVALID_RUNNING_STATE = 0xffffffff;
const PUMP_PRESET_COUNT = 8;
const UNUSED_PRESET: SimulatedPreset = { deviceId: 0, value: 30, unit: 'gpm' };
/** Captures have this bit set in the chlorinator's flags, with or without super-chlorination. */
const CHLORINATOR_FLAGS = 0x80;
const ALARM_FLAGS_INDEX = 33;
const CHEMISTRY_LENGTH = 42;
const CHEMISTRY_SETPOINTS = { ph: 7.5, orpMillivolts: 700 };
/** The byte counts of the twelve arrays in the equipment config. */
const EQUIPMENT_ARRAY_LENGTHS = [17, 8, 24, 56, 3, 2, 16, 16, 5, 25, 360, 8];
const SOLAR_ARRAY_INDEX = 4;

export function encodePumpStatus(
  equipment: Equipment,
  pumpIndex: number,
  isReadingInvalid: boolean,
): Uint8Array {
  const isInstalled = listPumpIndexes(equipment).includes(pumpIndex);
  const { isRunning, watts, rpm, gallonsPerMinute } = readPump(equipment, pumpIndex);
  const writer = new PayloadWriter()
    .writeUint32(isInstalled ? PUMP_TYPE.variableSpeedAndFlow : PUMP_TYPE.none)
    .writeUint32(
      isReadingInvalid ? INVALID_RUNNING_STATE : Number(isRunning),
      watts,
      rpm,
      0,
      gallonsPerMinute,
      255,
    );
  for (let presetIndex = 0; presetIndex < PUMP_PRESET_COUNT; presetIndex += 1) {
    const { deviceId, value, unit } = equipment.pumpPresets[pumpIndex]?.[presetIndex] ?? UNUSED_PRESET;
    writer.writeUint32(deviceId, value, Number(unit === 'rpm'));
  }
  return writer.toBytes();
}

export function encodeChlorinatorStatus(equipment: Equipment): Uint8Array {
  if (!hasEquipmentFlag(equipment, EQUIPMENT_FLAG.chlorinator)) {
    return new PayloadWriter().writeUint32(0, 0, 0, 0, 0, 0, 0).toBytes();
  }
  const { poolOutputPercent, spaOutputPercent, saltPpm } = equipment.chlorinator;
  const hours = getSuperChlorinationHours(equipment);
  const isProducing = readPump(equipment, 0).isRunning;
  return new PayloadWriter()
    .writeUint32(
      1,
      Number(isProducing),
      poolOutputPercent,
      spaOutputPercent,
      saltPpm / SALT_PPM_PER_UNIT,
      CHLORINATOR_FLAGS | Number(hours > 0),
      hours,
    )
    .toBytes();
}

export function encodeChemistry(equipment: Equipment): Uint8Array {
  const content = new Uint8Array(CHEMISTRY_LENGTH);
  if (hasEquipmentFlag(equipment, EQUIPMENT_FLAG.intelliChem)) {
    const values = [equipment.chemistry, CHEMISTRY_SETPOINTS].flatMap(({ ph, orpMillivolts }) => [
      Math.round(ph * 100),
      orpMillivolts,
    ]);
    // These four u16, from content offset 1, are the protocol's only big-endian fields.
    values.forEach((value, index) => new DataView(content.buffer).setUint16(1 + index * 2, value, false));
    content[ALARM_FLAGS_INDEX] = getAlarmFlags(equipment);
  }
  return new PayloadWriter().writeByteArray(content).toBytes();
}

/** Only the solar bits of the first two bodies are filled in. */
export function encodeEquipmentConfig(equipment: Equipment): Uint8Array {
  const writer = new PayloadWriter()
    .writeUint8(equipment.controllerType, equipment.hardwareType, 0, 0)
    .writeUint32(0);
  EQUIPMENT_ARRAY_LENGTHS.forEach((length, index) => {
    const content = new Uint8Array(length);
    if (index === SOLAR_ARRAY_INDEX && hasEquipmentFlag(equipment, EQUIPMENT_FLAG.solar)) {
      content[0] = 0x02 | 0x10;
    }
    writer.writeByteArray(content);
  });
  return writer.toBytes();
}

export function encodeFirmwareVersion(): Uint8Array {
  return new PayloadWriter()
    .writeString('POOL: 5.2 Build 738.0 Rel')
    .writeUint32(2, 5, 2, 2, 2, 12)
    .toBytes();
}
