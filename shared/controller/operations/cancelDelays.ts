import { CONFIRMATION_TIMEOUT_MS } from '../PendingWrite';
import type { OperationSteps } from './operationSteps';
import type { VerifiedOperation } from './VerifiedOperation';

export function createCancelDelaysSteps(operation: VerifiedOperation): OperationSteps {
  return {
    send: (writer) => writer.cancelDelays(),
    isApplied: async () => {
      const { activeDelays } = await operation.read((reader) => reader.readEquipment());
      return activeDelays.length === 0;
    },
    timeoutMs: CONFIRMATION_TIMEOUT_MS,
  };
}
