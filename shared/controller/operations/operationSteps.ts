import type { OperationRequest } from '../../domain/writes/operationRequest';
import type { ControllerWriter } from '../ControllerClient';
import { createCancelDelaysSteps } from './cancelDelays';
import { createEggTimerSteps } from './setEggTimer';
import { createChlorinatorSteps } from './setChlorinator';
import { createPumpSpeedSteps } from './setPumpSpeed';
import { createLightShowSteps } from './startLightShow';
import type { VerifiedOperation } from './VerifiedOperation';

/** How one OperationRequest is written and read back. */
export interface OperationSteps {
  /** The reads and checks that precede the write, at its turn. Throws a ControllerError to refuse it. */
  preflight?(): Promise<void>;
  send(writer: ControllerWriter): Promise<void>;
  /** Reads the value back. Repeated until it resolves with true, for up to `timeoutMs`. */
  isApplied(): Promise<boolean>;
  /** Defaults to VERIFICATION_TIMEOUT_MS. */
  timeoutMs?: number;
}

/** Runs at the tap. Throws a ControllerError when the controller or the adapter cannot take `request`. */
export function createOperationSteps(
  request: OperationRequest,
  operation: VerifiedOperation,
): OperationSteps {
  switch (request.type) {
    case 'cancelDelays':
      return createCancelDelaysSteps(operation);
    case 'setEggTimer':
      return createEggTimerSteps(request, operation);
    case 'setChlorinator':
      return createChlorinatorSteps(request.change, operation);
    case 'setPumpSpeed':
      return createPumpSpeedSteps(request.change, operation);
    case 'startLightShow':
      return createLightShowSteps(request.lightShow, operation);
  }
}
