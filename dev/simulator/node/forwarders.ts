import { createSocket, type Socket as DatagramSocket } from 'node:dgram';
import { createServer as createHttpServer, type IncomingMessage } from 'node:http';
import { createServer, type Server, type Socket } from 'node:net';
import type { Endpoint } from '../../../shared/controller/transport';
import type { Simulator } from '../createSimulator';
import { answerDiscoveryProbe } from '../screenlogic/discovery';

const MAX_BODY_LENGTH = 100_000;

export async function readBody(request: IncomingMessage): Promise<string> {
  let body = '';
  for await (const chunk of request.setEncoding('utf8')) {
    body += chunk;
    if (body.length > MAX_BODY_LENGTH) {
      throw new Error(`request body exceeds ${MAX_BODY_LENGTH} characters`);
    }
  }
  return body;
}

async function forwardSocket(simulator: Simulator, endpoint: Endpoint, socket: Socket): Promise<void> {
  const abortController = new AbortController();
  const earlyChunks: Uint8Array[] = [];
  let receiveChunk = (chunk: Uint8Array): void => void earlyChunks.push(chunk);
  socket.on('data', (chunk: Buffer) => receiveChunk(chunk));
  socket.on('close', () => abortController.abort());
  const simulatedSocket = await simulator.connectTcp(
    endpoint,
    { onData: (bytes) => socket.write(bytes), onClose: () => socket.end() },
    abortController.signal,
  );
  socket.on('close', simulatedSocket.close);
  receiveChunk = simulatedSocket.write;
  earlyChunks.forEach((chunk) => simulatedSocket.write(chunk));
}

/** Forwards each real connection to the in-memory network, where latency, faults and logging apply. */
export function createTcpForwarder(simulator: Simulator, getEndpoint: () => Endpoint): Server {
  return createServer({ noDelay: true }, (socket) => {
    socket.on('error', () => socket.destroy());
    forwardSocket(simulator, getEndpoint(), socket).catch(() => socket.destroy());
  });
}

export function createNjspcForwarder(simulator: Simulator): Server {
  return createHttpServer(async (request, response) => {
    const abortController = new AbortController();
    response.on('close', () => abortController.abort());
    try {
      const { status, contentType, body } = await simulator.network.sendHttpRequest(
        simulator.settings.njspcEndpoint,
        {
          method: request.method ?? 'GET',
          path: request.url?.split('?')[0] ?? '/',
          body: await readBody(request),
        },
        abortController.signal,
      );
      response.writeHead(status, { 'Content-Type': contentType }).end(body);
    } catch {
      response.destroy();
    }
  });
}

export function createDiscoveryResponder(simulator: Simulator, adapterEndpoint: Endpoint): DatagramSocket {
  const socket = createSocket('udp4', (datagram, sender) => {
    const reply = answerDiscoveryProbe(simulator.context, datagram, adapterEndpoint);
    if (reply) {
      socket.send(reply, sender.port, sender.address);
    }
  });
  return socket;
}
