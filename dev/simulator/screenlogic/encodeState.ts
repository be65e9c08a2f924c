import type { Controller } from '../equipment/Controller';
import {
  CIRCUIT_FUNCTION,
  CIRCUIT_ID_OFFSET,
  EQUIPMENT_FLAG,
  hasEquipmentFlag,
  type Equipment,
  type ScheduleRecord,
} from '../equipment/Equipment';
import { MAX_PUMP_COUNT } from '../equipment/pumps';
import { getHeatStatus, SHORTED_SENSOR_READING } from '../equipment/water';
import type { Fault } from '../faults';
import { PayloadWriter } from './wire';

export const BODY_KINDS = ['pool', 'spa'] as const;
export const SALT_PPM_PER_UNIT = 50;

const CONTROLLER_ID = 100;
const CONTROLLER_STATE = { ready: 1, synchronizing: 2, service: 3 };
const FREEZE_PROTECTION_FLAG = 0x08;
const FIRST_CUSTOM_NAME_INDEX = 101;
const POOL_COOL_SETPOINT = 100;
const LIGHT_COLORS: [name: string, red: number, green: number, blue: number][] = [
  ['White', 255, 255, 255],
  ['Light Green', 160, 255, 160],
  ['Green', 0, 255, 80],
  ['Cyan', 0, 255, 200],
  ['Blue', 100, 140, 255],
  ['Lavender', 230, 130, 255],
  ['Magenta', 255, 0, 128],
  ['Light Magenta', 255, 180, 210],
];

export function encodeConfig(equipment: Equipment): Uint8Array {
  const { min, max } = equipment.targetLimits;
  const writer = new PayloadWriter()
    .writeUint32(CONTROLLER_ID)
    .writeUint8(
      min,
      max,
      min,
      max,
      Number(equipment.unit === 'C'),
      equipment.controllerType,
      equipment.hardwareType,
      0,
    )
    .writeUint32(equipment.equipmentFlags)
    .writeString('Water Features')
    .writeUint32(equipment.circuits.length);
  equipment.circuits.forEach((circuit, index) => {
    const isFreezeProtected = circuit.functionCode === CIRCUIT_FUNCTION.pool;
    writer
      .writeUint32(circuit.id)
      .writeString(circuit.name, circuit.nameEncoding)
      .writeUint8(
        FIRST_CUSTOM_NAME_INDEX + index,
        circuit.functionCode,
        circuit.interfaceCode,
        Number(isFreezeProtected),
      )
      .writeUint8(0, 0, 0, circuit.id - CIRCUIT_ID_OFFSET)
      .writeUint16(circuit.eggTimerMinutes, 0);
  });
  writer.writeUint32(LIGHT_COLORS.length);
  for (const [name, ...channels] of LIGHT_COLORS) {
    writer.writeString(name).writeUint32(...channels);
  }
  const pumpBytes = new Array<number>(MAX_PUMP_COUNT).fill(0);
  const tabFlags = 127;
  return writer
    .writeUint8(...pumpBytes)
    .writeUint32(tabFlags, 0)
    .toBytes();
}

/** A synchronizing adapter sends its usual records with every value zero. */
function encodeSynchronizingStatus({ bodies, circuits }: Equipment): Uint8Array {
  const writer = new PayloadWriter().writeUint32(CONTROLLER_STATE.synchronizing, 0, 0, 0, bodies.length);
  bodies.forEach((body) => writer.writeUint32(BODY_KINDS.indexOf(body.kind), 0, 0, 0, 0, 0));
  writer.writeUint32(circuits.length);
  circuits.forEach((circuit) => writer.writeUint32(circuit.id, 0, 0));
  return writer.writeUint32(0, 0, 0, 0, 0, 0, 0).toBytes();
}

function writeChemistrySummary(writer: PayloadWriter, equipment: Equipment): void {
  const { chemistry, chlorinator } = equipment;
  const hasChlorinator = hasEquipmentFlag(equipment, EQUIPMENT_FLAG.chlorinator);
  const saltUnits = hasChlorinator ? chlorinator.saltPpm / SALT_PPM_PER_UNIT : 0;
  if (hasEquipmentFlag(equipment, EQUIPMENT_FLAG.intelliChem)) {
    const saturationIndex = -8;
    const tankLevel = 5;
    writer.writeUint32(
      Math.round(chemistry.ph * 100),
      chemistry.orpMillivolts,
      saturationIndex,
      saltUnits,
      tankLevel,
      tankLevel,
      Number(equipment.alarmFlags !== 0),
    );
  } else {
    writer.writeUint32(0, 0, 0, saltUnits, 0, 0, 0);
  }
}

export function encodeStatus(controller: Controller, faults: Set<Fault>): Uint8Array {
  const equipment = controller.getEquipment();
  if (faults.has('synchronizing')) {
    return encodeSynchronizingStatus(equipment);
  }
  const airTemp = controller.getAirTemp();
  const bodies = equipment.bodies.filter((body) => body.kind === 'spa' || !faults.has('spaOnlyStatus'));
  const delayFlags = [CIRCUIT_FUNCTION.pool, CIRCUIT_FUNCTION.spa, CIRCUIT_FUNCTION.cleaner].map(
    (functionCode) =>
      Number(equipment.circuits.some((circuit) => circuit.functionCode === functionCode && circuit.delay)),
  );
  const writer = new PayloadWriter()
    .writeUint32(faults.has('serviceMode') ? CONTROLLER_STATE.service : CONTROLLER_STATE.ready)
    .writeUint8(faults.has('freezeProtection') ? FREEZE_PROTECTION_FLAG : 0, 0, ...delayFlags, 0, 0, 0)
    .writeUint32(airTemp, bodies.length);
  for (const body of bodies) {
    const reading = faults.has('shortedSensor') ? SHORTED_SENSOR_READING : body.reading;
    const coolSetpoint = body.kind === 'spa' ? airTemp : POOL_COOL_SETPOINT;
    writer
      .writeUint32(BODY_KINDS.indexOf(body.kind), reading, getHeatStatus(equipment, body))
      .writeUint32(body.targetTemp, coolSetpoint, body.heatMode);
  }
  writer.writeUint32(equipment.circuits.length);
  for (const circuit of equipment.circuits) {
    writer.writeUint32(circuit.id, Number(circuit.isOn)).writeUint8(0, 0, 0, Number(circuit.delay !== null));
  }
  writeChemistrySummary(writer, equipment);
  return writer.toBytes();
}

export function encodeSchedules(records: ScheduleRecord[]): Uint8Array {
  const writer = new PayloadWriter().writeUint32(records.length);
  for (const { id, circuitId, startMinute, endMinute, days, flags, heatMode, heatSetpoint } of records) {
    writer.writeUint32(id, circuitId, startMinute, endMinute, days, flags, heatMode, heatSetpoint);
  }
  return writer.toBytes();
}

export function encodeClock(controller: Controller): Uint8Array {
  return new PayloadWriter()
    .writeDateTime(controller.getWallClockMs())
    .writeUint32(Number(controller.adjustsForDst))
    .toBytes();
}
