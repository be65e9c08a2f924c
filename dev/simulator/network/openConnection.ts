import type { TcpSocket, TcpSocketHandlers } from '../../../shared/controller/transport';
import { getRoundTripMs, type SimulatorContext } from '../SimulatorContext';

/** Creates the server side of a connection, which answers on `socket`. */
export type AcceptConnection = (socket: TcpSocket) => TcpSocketHandlers;

/** One direction of a connection: runs deliveries in order, each half a round trip later. */
class DeliveryQueue {
  private readonly deliveries: (() => void)[] = [];

  constructor(private readonly context: SimulatorContext) {}

  enqueue(deliver: () => void): void {
    const delayMs = getRoundTripMs(this.context) / 2;
    if (delayMs === 0 && this.deliveries.length === 0) {
      void Promise.resolve().then(deliver);
      return;
    }
    // Any timer runs the oldest delivery, which keeps the order when the latency changes.
    this.deliveries.push(deliver);
    this.context.timers.schedule(delayMs, () => this.deliveries.shift()?.());
  }
}

/** Returns the client's socket of a new in-memory connection. `onClientEnd` runs once, when that socket closes. */
export function openConnection(
  context: SimulatorContext,
  accept: AcceptConnection,
  client: TcpSocketHandlers,
  onClientEnd: () => void,
): TcpSocket {
  const toClient = new DeliveryQueue(context);
  const toServer = new DeliveryQueue(context);
  let isClientOpen = true;
  let isServerOpen = true;

  const server = accept({
    write(bytes) {
      if (isServerOpen) {
        toClient.enqueue(() => isClientOpen && client.onData(bytes));
      }
    },
    close() {
      isServerOpen = false;
      toClient.enqueue(() => {
        if (isClientOpen) {
          isClientOpen = false;
          onClientEnd();
          client.onClose();
        }
      });
    },
  });

  return {
    write(bytes) {
      if (isClientOpen) {
        const copy = Uint8Array.from(bytes);
        toServer.enqueue(() => isServerOpen && server.onData(copy));
      }
    },
    close() {
      if (isClientOpen) {
        isClientOpen = false;
        onClientEnd();
        toServer.enqueue(() => {
          isServerOpen = false;
          server.onClose();
        });
      }
    },
  };
}
