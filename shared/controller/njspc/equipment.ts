import type { Body } from '../../domain/controllerState';
import { listActiveAlarms, type ChemistryAlarm } from '../../domain/equipment/chemistry';
import type { ChlorinatorSettings } from '../../domain/equipment/chlorinator';
import type { EquipmentReadings } from '../../domain/equipment/equipmentReadings';
import type { PumpReading } from '../../domain/equipment/pump';
import { toChlorinatorReading, type ChlorinatorStatus } from '../chlorinatorStatus';
import { ControllerError } from '../ControllerError';
import { buildPumpPreset } from '../pumpPreset';
import { buildChemistryReading, toReading } from '../readingRange';
import type { NjspcPump, NjspcState } from './responses';

const DELAY_KINDS = ['valve', 'heater', 'freeze'] as const;
const HOUR_SECONDS = 3_600;

/** Other pump types report a flow of 0 without measuring it. */
const FLOW_PUMP_TYPES = ['vf', 'vsf'];

export function buildEquipmentReadings(state: NjspcState, bodies: Body[]): EquipmentReadings {
  const chlorinator = getChlorinatorStatus(state);
  const [chemistry] = state.chemControllers;
  const hasSpa = bodies.some(({ kind }) => kind === 'spa');
  return {
    pumps: state.pumps.map(buildPumpReading),
    chlorinator: chlorinator && toChlorinatorReading(chlorinator, hasSpa),
    chemistry: buildChemistryReading(chemistry?.ph?.level, chemistry?.orp?.level),
    chemistryAlarms: listChemistryAlarms(state, bodies),
    activeDelays: DELAY_KINDS.filter((kind) => state.delay === `${kind}delay`),
  };
}

/** njsPC's name of each alarm is ours in lower case. */
export function listChemistryAlarms({ chemControllers }: NjspcState, bodies: Body[]): ChemistryAlarm[] {
  const names = chemControllers.flatMap(({ alarms }) => Object.values(alarms));
  return listActiveAlarms((alarm) => names.includes(alarm.toLowerCase()), bodies);
}

export function getChlorinatorStatus({ chlorinators: [chlorinator] }: NjspcState): ChlorinatorStatus | null {
  if (!chlorinator) {
    return null;
  }
  const { superChlorRemaining } = chlorinator;
  return {
    saltPpm: chlorinator.saltLevel,
    poolOutputPercent: chlorinator.poolSetpoint,
    spaOutputPercent: chlorinator.spaSetpoint,
    isSuperChlorinating: chlorinator.superChlor,
    superChlorinationHours: superChlorRemaining && Math.ceil(superChlorRemaining / HOUR_SECONDS),
  };
}

/** Without `superChlorHours`, njsPC restarts a super-chlorination with the hours that it began with. */
export function buildChlorinatorBody(settings: ChlorinatorSettings, { chlorinators }: NjspcState): object {
  const id = chlorinators[0]?.id ?? 0;
  if (id < 1) {
    throw new ControllerError('notReady', 'njsPC lists no chlorinator id, and would add a chlorinator');
  }
  return {
    id,
    poolSetpoint: settings.poolOutputPercent,
    spaSetpoint: settings.spaOutputPercent,
    superChlor: settings.isSuperChlorinating,
    superChlorHours: settings.isSuperChlorinating ? settings.superChlorinationHours : undefined,
  };
}

function buildPumpReading(pump: NjspcPump): PumpReading {
  const speedRpm = toReading('speedRpm', pump.rpm);
  return {
    pumpNumber: pump.id,
    name: pump.name?.trim() || null,
    isRunning: speedRpm === null ? null : speedRpm > 0,
    speedRpm,
    powerWatts: toReading('powerWatts', pump.watts),
    flowGpm: FLOW_PUMP_TYPES.includes(pump.type ?? '') ? toReading('flowGpm', pump.flow) : null,
    presets: pump.circuits.flatMap(({ id, circuit, units: { name: unit }, speed, flow }) => {
      const value = unit === 'rpm' ? speed : flow;
      return buildPumpPreset({ presetIndex: id - 1, deviceId: circuit.id, value, unit }, 0) ?? [];
    }),
  };
}
