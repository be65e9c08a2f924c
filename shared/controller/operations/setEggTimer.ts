import { getListedEggTimer, hasSlotForEggTimer, type EggTimer } from '../../domain/circuits/eggTimer';
import { findCircuit } from '../../domain/controllerState';
import { ControllerError } from '../ControllerError';
import type { OperationSteps } from './operationSteps';
import type { VerifiedOperation } from './VerifiedOperation';

export function createEggTimerSteps(
  { circuitId, eggTimer }: { circuitId: number; eggTimer: EggTimer },
  operation: VerifiedOperation,
): OperationSteps {
  const { connection } = operation;
  if (!findCircuit(connection.getReadyState(), circuitId)) {
    throw new ControllerError('unknownCircuit', `circuitId ${circuitId} is not on this controller`);
  }
  return {
    preflight: async () => {
      const list = await operation.read((reader) => reader.listSchedules());
      if (!hasSlotForEggTimer(list, circuitId, eggTimer, connection.getReadyState())) {
        const usage = `${list.schedules.length} of ${list.totalSlotCount} are used`;
        throw new ControllerError('scheduleSlotsFull', `circuitId ${circuitId} has no free slot; ${usage}`);
      }
    },
    send: (writer) => writer.writeEggTimer(circuitId, eggTimer),
    isApplied: async () => {
      const list = await operation.read((reader) => reader.listSchedules());
      // The snapshot holds the egg timers too, and must not be older than the confirmation.
      await connection.reloadSnapshot();
      return getListedEggTimer(list, circuitId) === eggTimer;
    },
  };
}
