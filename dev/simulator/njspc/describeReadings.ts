import { ALARM_FLAG, EQUIPMENT_FLAG, hasEquipmentFlag, type Equipment } from '../equipment/Equipment';
import { listPumpIndexes, readPump } from '../equipment/pumps';
import { getAlarmFlags, getSuperChlorinationHours } from '../equipment/waterCare';
import type { Fault } from '../faults';
import { createEnumeration } from './enumerations';

export const CHLORINATOR_ID = 1;
const HOUR_SECONDS = 3_600;
const OK = createEnumeration(0, 'ok');

/** Each key of a chemistry controller's `alarms` holds one of these, or "ok". */
const ALARMS_BY_KEY: Record<string, (keyof typeof ALARM_FLAG)[]> = {
  flow: ['noFlow'],
  pH: ['phHigh', 'phLow'],
  orp: ['orpHigh', 'orpLow'],
  pHTank: ['phTankEmpty'],
  orpTank: ['orpTankEmpty'],
  probeFault: ['probeFault'],
};

export function describeReadings(equipment: Equipment, faults: Set<Fault>): object {
  return {
    pumps: listPumpIndexes(equipment).map((pumpIndex) => describePump(equipment, pumpIndex, faults)),
    chlorinators: hasEquipmentFlag(equipment, EQUIPMENT_FLAG.chlorinator)
      ? [describeChlorinator(equipment)]
      : [],
    chemControllers: hasEquipmentFlag(equipment, EQUIPMENT_FLAG.intelliChem)
      ? [describeChemistry(equipment)]
      : [],
  };
}

export function describeChlorinator(equipment: Equipment): object {
  const { saltPpm, poolOutputPercent, spaOutputPercent } = equipment.chlorinator;
  const hours = getSuperChlorinationHours(equipment);
  return {
    id: CHLORINATOR_ID,
    name: 'IntelliChlor',
    isActive: true,
    status: OK,
    saltLevel: saltPpm,
    poolSetpoint: poolOutputPercent,
    spaSetpoint: spaOutputPercent,
    superChlor: hours > 0,
    superChlorRemaining: hours * HOUR_SECONDS,
  };
}

function describePump(equipment: Equipment, pumpIndex: number, faults: Set<Fault>): object {
  const { isRunning, rpm, watts, gallonsPerMinute } = readPump(equipment, pumpIndex);
  const values = { command: isRunning ? 10 : 4, rpm, watts, flow: gallonsPerMinute };
  return {
    id: pumpIndex + 1,
    name: 'IntelliFlo VSF',
    type: createEnumeration(64, 'vsf'),
    isActive: true,
    status: OK,
    ...(faults.has('invalidPumpReading') ? {} : values),
    circuits: (equipment.pumpPresets[pumpIndex] ?? []).map(({ deviceId, value, unit }, presetIndex) => ({
      id: presetIndex + 1,
      circuit: { id: deviceId },
      [unit === 'rpm' ? 'speed' : 'flow']: value,
      units: createEnumeration(Number(unit === 'gpm'), unit),
    })),
  };
}

function describeChemistry(equipment: Equipment): object {
  const alarmFlags = getAlarmFlags(equipment);
  const alarms = Object.entries(ALARMS_BY_KEY).map(([key, names]) => {
    const name = names.find((candidate) => (alarmFlags & ALARM_FLAG[candidate]) !== 0);
    return [key, name ? createEnumeration(ALARM_FLAG[name], name.toLowerCase()) : OK];
  });
  const { ph, orpMillivolts } = equipment.chemistry;
  return { id: 1, ph: { level: ph }, orp: { level: orpMillivolts }, alarms: Object.fromEntries(alarms) };
}
