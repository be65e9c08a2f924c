import type { EquipmentReadings, PumpReading } from '../../domain/equipment';
import { buildChemistryReading, toReading } from '../readingRange';
import type { NjspcPump, NjspcState } from './responses';
import { findNjspcBody } from './snapshot';

const DELAY_KINDS = ['valve', 'heater', 'freeze'] as const;

/** Other pump types report a flow of 0 without measuring it. */
const FLOW_PUMP_TYPES = ['vf', 'vsf'];

export function buildEquipmentReadings(state: NjspcState): EquipmentReadings {
  const [chlorinator] = state.chlorinators;
  const [chemistry] = state.chemControllers;
  const hasSpa = findNjspcBody(state, 'spa') !== undefined;
  return {
    pumps: state.pumps.map(buildPumpReading),
    chlorinator: chlorinator
      ? {
          saltPpm: toReading('saltPpm', chlorinator.saltLevel),
          poolOutputPercent: toReading('outputPercent', chlorinator.poolSetpoint),
          spaOutputPercent: hasSpa ? toReading('outputPercent', chlorinator.spaSetpoint) : null,
          isSuperChlorinating: chlorinator.superChlor,
        }
      : null,
    chemistry: buildChemistryReading(chemistry?.ph?.level, chemistry?.orp?.level),
    activeDelays: DELAY_KINDS.filter((kind) => state.delay === `${kind}delay`),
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
  };
}
