import type { BodyKind } from '../../../domain/controllerState';
import type { TemperatureUnit } from '../../../domain/temperature';
import type { PayloadReader } from '../PayloadReader';
import { encodeControllerPayload, type Request } from './request';

const FULL_LAYOUT = 0;
const MIN_CIRCUIT_RECORD_LENGTH = 20;
const MIN_COLOR_RECORD_LENGTH = 16;
const RGB_LENGTH = 12;
/** Eight pump bytes, the tab flags and the show-alarms flag. */
const TRAILER_LENGTH = 16;

const PUMP_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7];

const EQUIPMENT_FLAGS = {
  solar: 0x1,
  heatPump: 0x2,
  chlorinator: 0x4,
  intelliBrite: 0x8,
  /** Shifted left by the pump index, 0..7. */
  firstPump: 0x10,
  cooling: 0x2000,
  intelliChem: 0x8000,
  hybridHeater: 0x1_0000,
} as const;

export interface CircuitConfig {
  circuitId: number;
  name: string;
  functionCode: number;
  interfaceCode: number;
  eggTimerMinutes: number;
}

export interface ControllerConfig {
  setpointLimits: Record<BodyKind, { minimum: number; maximum: number }>;
  unit: TemperatureUnit;
  controllerType: number;
  hardwareType: number;
  equipmentFlags: number;
  circuits: CircuitConfig[];
}

export const CONFIG_REQUEST: Request<ControllerConfig> = {
  messageId: 12532,
  payload: encodeControllerPayload(FULL_LAYOUT),
  decodeResponse: decodeConfig,
};

export function hasEquipment(config: ControllerConfig, equipment: keyof typeof EQUIPMENT_FLAGS): boolean {
  return (config.equipmentFlags & EQUIPMENT_FLAGS[equipment]) !== 0;
}

/** Firmware builds up to 736 leave the upper 16 bits of the equipment flags undefined. */
export function clearUpperFlags(equipmentFlags: number): number {
  return equipmentFlags & 0xffff;
}

function decodeConfig(reader: PayloadReader): ControllerConfig {
  reader.skipBytes(4); // Controller id
  const pool = { minimum: reader.readUint8(), maximum: reader.readUint8() };
  const spa = { minimum: reader.readUint8(), maximum: reader.readUint8() };
  const unit = reader.readUint8() === 0 ? 'F' : 'C';
  const controllerType = reader.readUint8();
  const hardwareType = reader.readUint8();
  reader.skipBytes(1); // Expansion centre count
  const reportedFlags = reader.readUint32();
  reader.readString(); // Heading for generic circuits
  const circuits = reader.readList(MIN_CIRCUIT_RECORD_LENGTH, decodeCircuit);
  reader.readList(MIN_COLOR_RECORD_LENGTH, skipColor);
  reader.skipBytes(TRAILER_LENGTH);
  const equipmentFlags = reportedFlags >>> 16 === 0xffff ? clearUpperFlags(reportedFlags) : reportedFlags;
  return { setpointLimits: { pool, spa }, unit, controllerType, hardwareType, equipmentFlags, circuits };
}

function decodeCircuit(reader: PayloadReader): CircuitConfig {
  const circuitId = reader.readUint32();
  const name = reader.readString().trim();
  reader.skipBytes(1); // Name index
  const functionCode = reader.readUint8();
  const interfaceCode = reader.readUint8();
  reader.skipBytes(5); // Flags, three colour bytes, device id
  const eggTimerMinutes = reader.readUint16();
  reader.skipBytes(2);
  return { circuitId, name, functionCode, interfaceCode, eggTimerMinutes };
}

function skipColor(reader: PayloadReader): void {
  reader.readString();
  reader.skipBytes(RGB_LENGTH);
}

export function listPumpIndexes({ equipmentFlags }: ControllerConfig): number[] {
  return PUMP_INDEXES.filter(
    (pumpIndex) => (equipmentFlags & (EQUIPMENT_FLAGS.firstPump << pumpIndex)) !== 0,
  );
}
