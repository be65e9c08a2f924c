import {
  clampPumpSpeed,
  findCircuitPreset,
  isPumpSpeedApplied,
  PUMP_LIMITS,
  type PumpReading,
  type PumpSpeedChange,
} from '../../domain/equipment/pump';
import { ControllerError } from '../ControllerError';
import type { OperationSteps } from './operationSteps';
import type { VerifiedOperation } from './VerifiedOperation';

/** The write addresses a preset by its index, so the pump is read first in case its presets have changed. */
export function createPumpSpeedSteps(change: PumpSpeedChange, operation: VerifiedOperation): OperationSteps {
  const { pumpNumber, preset: shownPreset, value } = change;
  const { unit, circuitId } = shownPreset;
  if (!operation.adapter.capabilities.canSetPumpSpeeds) {
    throw new ControllerError('notSupportedByAdapter', 'Pump speeds are read-only through this adapter');
  }
  if (clampPumpSpeed(value, unit) !== value) {
    const { minimum, maximum, step } = PUMP_LIMITS[unit];
    const message = `value ${value} is not in ${minimum}..${maximum} ${unit}, in steps of ${step}`;
    throw new ControllerError('valueOutOfRange', message);
  }
  const readPumps = async (): Promise<PumpReading[]> =>
    (await operation.read((reader) => reader.readEquipment())).pumps;
  let { presetIndex } = shownPreset;
  return {
    preflight: async () => {
      const preset = findCircuitPreset(getPump(await readPumps(), pumpNumber), shownPreset);
      if (preset?.unit !== unit || preset.value !== shownPreset.value) {
        const message = `The preset of circuitId ${circuitId} is no longer ${shownPreset.value} ${unit}`;
        throw new ControllerError('presetChanged', message);
      }
      presetIndex = preset.presetIndex;
    },
    send: (writer) => writer.writePumpPreset({ pumpNumber, presetIndex, value, unit }),
    isApplied: async () => isPumpSpeedApplied(change, await readPumps()) === true,
  };
}

export function getPump(pumps: PumpReading[], pumpNumber: number): PumpReading {
  const pump = pumps.find((candidate) => candidate.pumpNumber === pumpNumber);
  if (!pump) {
    throw new ControllerError('equipmentNotInstalled', `The controller reports no pumpNumber ${pumpNumber}`);
  }
  return pump;
}
