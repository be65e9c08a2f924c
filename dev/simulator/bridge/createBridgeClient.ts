import type { AxiosAdapter } from 'axios';
import type { ConnectTcp, Endpoint, OpenUdpSocket } from '../../../shared/controller/transport';
import type { DiscoveredAdapter } from '../../../shared/domain/adapter';
import { createAxiosAdapter, type SendHttpRequest } from '../network/createAxiosAdapter';
import { raceAbort } from '../network/Network';
import { SIMULATED_DISPATCHER } from '../ports';
import { BRIDGE_PATH, type ClientMessage, type ServerMessage } from './messages';

export interface BridgeClient {
  connectTcp: ConnectTcp;
  openUdpSocket: OpenUdpSocket;
  httpAdapter: AxiosAdapter;
  browseHttpAdapters(onFound: (adapter: DiscoveredAdapter) => void, signal: AbortSignal): void;
  dispatcher: Endpoint;
}

interface Channel {
  /** Resolves with the bridge's first message, and rejects when the WebSocket closes before it. */
  firstReply: Promise<ServerMessage>;
  send(message: ClientMessage): void;
  /** Closes without calling `onClose`. */
  close(): void;
}

interface ChannelHandlers {
  onMessage?(message: ServerMessage): void;
  /** Called only after `firstReply` has resolved. */
  onClose?(): void;
}

function openChannel(url: string, firstMessage: ClientMessage, handlers: ChannelHandlers = {}): Channel {
  const webSocket = new WebSocket(url);
  let hasReply = false;
  const send = (message: ClientMessage): void => {
    if (webSocket.readyState === WebSocket.OPEN) {
      webSocket.send(JSON.stringify(message));
    }
  };
  const firstReply = new Promise<ServerMessage>((resolve, reject) => {
    webSocket.onopen = () => send(firstMessage);
    webSocket.onerror = () => undefined; // A close event follows.
    webSocket.onmessage = (event) => {
      const message = JSON.parse(String(event.data)) as ServerMessage;
      hasReply = true;
      resolve(message);
      handlers.onMessage?.(message);
    };
    webSocket.onclose = () =>
      hasReply ? handlers.onClose?.() : reject(new Error(`bridge ${url} closed during ${firstMessage.type}`));
  });
  const close = (): void => {
    webSocket.onmessage = null;
    webSocket.onclose = null;
    webSocket.close();
  };
  return { firstReply, send, close };
}

async function waitForReply(channel: Channel, signal: AbortSignal): Promise<ServerMessage> {
  try {
    return await raceAbort(channel.firstReply, signal);
  } catch (error) {
    channel.close();
    throw error;
  }
}

/** Gives a browser or Expo Go, which have no raw sockets, the network of the simulator at `consoleUrl`. */
export function createBridgeClient(consoleUrl: string): BridgeClient {
  const url = consoleUrl.replace(/^http/, 'ws').replace(/\/$/, '') + BRIDGE_PATH;

  const connectTcp: ConnectTcp = async (endpoint, handlers, signal) => {
    const channel = openChannel(
      url,
      { type: 'connectTcp', endpoint },
      {
        onMessage: (message) => message.type === 'data' && handlers.onData(Uint8Array.from(message.bytes)),
        onClose: () => handlers.onClose(),
      },
    );
    await waitForReply(channel, signal);
    return { write: (bytes) => channel.send({ type: 'write', bytes: [...bytes] }), close: channel.close };
  };

  const openUdpSocket: OpenUdpSocket = async (onDatagram) => {
    const onMessage = (message: ServerMessage): void => {
      if (message.type === 'datagram') {
        onDatagram(Uint8Array.from(message.bytes), message.sourceHost);
      }
    };
    const channel = openChannel(url, { type: 'openUdp' }, { onMessage });
    await channel.firstReply;
    return {
      send: (bytes, destination) => channel.send({ type: 'sendDatagram', bytes: [...bytes], destination }),
      close: channel.close,
    };
  };

  const sendHttpRequest: SendHttpRequest = async (endpoint, request, signal) => {
    const channel = openChannel(url, { type: 'httpRequest', endpoint, request });
    const reply = await waitForReply(channel, signal);
    channel.close();
    if (reply.type !== 'httpResponse') {
      throw new Error(`bridge answered httpRequest with ${reply.type}`);
    }
    return reply.response;
  };

  return {
    connectTcp,
    openUdpSocket,
    httpAdapter: createAxiosAdapter(sendHttpRequest),
    dispatcher: SIMULATED_DISPATCHER,
    browseHttpAdapters(onFound, signal) {
      const onMessage = (message: ServerMessage): void => {
        if (message.type === 'found') {
          onFound(message.adapter);
        }
      };
      const channel = openChannel(url, { type: 'browse' }, { onMessage });
      // An unreachable bridge finds nothing, like a network without adapters.
      channel.firstReply.catch(() => undefined);
      signal.addEventListener('abort', channel.close);
    },
  };
}
