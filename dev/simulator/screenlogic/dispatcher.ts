import type { Endpoint, TcpSocket, TcpSocketHandlers } from '../../../shared/controller/transport';
import type { Network } from '../network/Network';
import { getSystemName, type SimulatorContext } from '../SimulatorContext';
import {
  BadParameterError,
  buildFrame,
  MESSAGE,
  PayloadWriter,
  RequestBuffer,
  type RequestFrame,
} from './wire';

function encodeLookupResponse(endpoint: Endpoint | undefined): Uint8Array {
  const isFound = Number(endpoint !== undefined);
  // The real dispatcher also sends bytes after the last known field.
  const trailingBytes = [0, 0, 0, 0, 0, 0, 0];
  return new PayloadWriter()
    .writeUint8(isFound, 1)
    .writeString(endpoint?.host ?? '')
    .writeUint16(endpoint?.port ?? 0)
    .writeUint8(isFound, 0, ...trailingBytes)
    .toBytes();
}

function answerLookup(context: SimulatorContext, network: Network, frame: RequestFrame): Uint8Array {
  if (frame.messageId !== MESSAGE.lookup) {
    return buildFrame(frame.tag, MESSAGE.unknownRequest);
  }
  const systemName = frame.payload.readString();
  context.log.lookups.push({ timeMs: Date.now(), systemName });
  const system = [...network.devices]
    .map((device) => device.context)
    .find(
      (candidate) => getSystemName(candidate) === systemName && !candidate.faults.has('remoteNotConfigured'),
    );
  return buildFrame(frame.tag, MESSAGE.lookup + 1, encodeLookupResponse(system?.settings.remoteEndpoint));
}

/** Serves one connection to the dispatcher, which knows every simulator on `network`. */
export function acceptDispatcherConnection(
  context: SimulatorContext,
  network: Network,
  socket: TcpSocket,
): TcpSocketHandlers {
  const buffer = new RequestBuffer();
  return {
    onData(bytes) {
      buffer.append(bytes);
      const frame = buffer.takeFrame();
      if (!frame || context.faults.has('dispatcherTimeout')) {
        return;
      }
      try {
        socket.write(answerLookup(context, network, frame));
      } catch (error) {
        if (!(error instanceof BadParameterError)) {
          throw error;
        }
        socket.close();
      }
    },
    onClose: () => undefined,
  };
}
