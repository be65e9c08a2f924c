import type { Command } from '../../../domain/command';
import type { BodyKind } from '../../../domain/controllerState';
import { HEAT_MODE_CODES } from '../heatMode';
import { createAcknowledgedRequest, encodeControllerPayload, type Request } from './request';

export const CANCEL_DELAYS_REQUEST = createAcknowledgedRequest(12580, encodeControllerPayload());

export function createCommandRequest(
  command: Command,
  getBodyCode: (kind: BodyKind) => number,
): Request<void> {
  switch (command.type) {
    case 'setCircuit':
      return createAcknowledgedRequest(
        12530,
        encodeControllerPayload(command.circuitId, command.isOn ? 1 : 0),
      );
    case 'setTarget':
      return createAcknowledgedRequest(
        12528,
        encodeControllerPayload(getBodyCode(command.body), command.targetTemp),
      );
    case 'setHeatMode':
      return createAcknowledgedRequest(
        12538,
        encodeControllerPayload(getBodyCode(command.body), HEAT_MODE_CODES[command.heatMode]),
      );
  }
}
