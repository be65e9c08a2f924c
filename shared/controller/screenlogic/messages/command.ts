import type { Command } from '../../../domain/command';
import { HEAT_MODE_CODES } from '../heatMode';
import { createAcknowledgedRequest, encodeControllerPayload, type Request } from './request';
import { BODY_CODES } from './status';

export const CANCEL_DELAYS_REQUEST = createAcknowledgedRequest(12580, encodeControllerPayload());

export function createCommandRequest(command: Command): Request<void> {
  switch (command.type) {
    case 'setCircuit':
      return createAcknowledgedRequest(
        12530,
        encodeControllerPayload(command.circuitId, command.isOn ? 1 : 0),
      );
    case 'setTarget':
      return createAcknowledgedRequest(
        12528,
        encodeControllerPayload(BODY_CODES[command.body], command.targetTemp),
      );
    case 'setHeatMode':
      return createAcknowledgedRequest(
        12538,
        encodeControllerPayload(BODY_CODES[command.body], HEAT_MODE_CODES[command.heatMode]),
      );
  }
}
