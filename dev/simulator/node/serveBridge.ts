import type { WebSocket } from 'ws';
import type { Endpoint, TcpSocket, UdpSocket } from '../../../shared/controller/transport';
import { clientMessageSchema, type ClientMessage, type ServerMessage } from '../bridge/messages';
import type { Simulator } from '../createSimulator';
import { isSameEndpoint } from '../network/Network';
import type { SimulatorPorts } from '../ports';

/** The loopback ports of the simulator's process lead to the same adapters as their simulated addresses. */
function resolveEndpoint({ settings }: Simulator, ports: SimulatorPorts, typed: Endpoint): Endpoint {
  const isLoopbackPort = (port: number): boolean => isSameEndpoint(typed, { host: '127.0.0.1', port });
  if (isLoopbackPort(ports.adapter)) {
    return settings.localEndpoint;
  }
  return isLoopbackPort(ports.njspc) ? settings.njspcEndpoint : typed;
}

/** Serves one WebSocket from the in-memory network, so no typed address leads to a real socket. */
export function serveBridge(simulator: Simulator, ports: SimulatorPorts, webSocket: WebSocket): void {
  const abortController = new AbortController();
  const { signal } = abortController;
  const send = (message: ServerMessage): void => webSocket.send(JSON.stringify(message));
  let tcpSocket: TcpSocket | undefined;
  let udpSocket: UdpSocket | undefined;

  async function handleMessage(message: ClientMessage): Promise<void> {
    switch (message.type) {
      case 'connectTcp':
        tcpSocket = await simulator.connectTcp(
          resolveEndpoint(simulator, ports, message.endpoint),
          { onData: (bytes) => send({ type: 'data', bytes: [...bytes] }), onClose: () => webSocket.close() },
          signal,
        );
        return send({ type: 'opened' });
      case 'write':
        return tcpSocket?.write(Uint8Array.from(message.bytes));
      case 'openUdp':
        udpSocket = await simulator.openUdpSocket((bytes, sourceHost) =>
          send({ type: 'datagram', bytes: [...bytes], sourceHost }),
        );
        return send({ type: 'opened' });
      case 'sendDatagram':
        return udpSocket?.send(Uint8Array.from(message.bytes), message.destination);
      case 'httpRequest': {
        const endpoint = resolveEndpoint(simulator, ports, message.endpoint);
        const response = await simulator.network.sendHttpRequest(endpoint, message.request, signal);
        return send({ type: 'httpResponse', response });
      }
      case 'browse':
        return simulator.browseHttpAdapters((adapter) => send({ type: 'found', adapter }));
    }
  }

  webSocket.on('message', async (data) => {
    try {
      await handleMessage(clientMessageSchema.parse(JSON.parse(String(data))));
    } catch {
      // A malformed message or a failed connection: the client sees the close as the failure.
      webSocket.close();
    }
  });
  webSocket.on('close', () => {
    abortController.abort();
    tcpSocket?.close();
    udpSocket?.close();
  });
}
