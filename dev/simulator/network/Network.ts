import type { ConnectTcp, Endpoint, OpenUdpSocket } from '../../../shared/controller/transport';
import { getRoundTripMs, type SimulatorContext } from '../SimulatorContext';
import type { HttpRequest, HttpResponse, SendHttpRequest } from './createAxiosAdapter';
import { openConnection, type AcceptConnection } from './openConnection';

export type ServiceName = 'local' | 'remote' | 'dispatcher' | 'njspc';

export interface TcpRoute {
  serviceName: ServiceName;
  /** 'unreachable' never answers, and 'refused' rejects after one round trip. */
  accept: AcceptConnection | 'unreachable' | 'refused';
}

/** One simulated installation. */
export interface NetworkDevice {
  context: SimulatorContext;
  /** Returns null when `endpoint` is not this device's. */
  routeTcp(endpoint: Endpoint): TcpRoute | null;
  answerHttpRequest(request: HttpRequest): Promise<HttpResponse>;
  /** Returns the reply to a datagram, or null. */
  answerDatagram(bytes: Uint8Array, destination: Endpoint): Uint8Array | null;
}

export interface ConnectionAttempt extends Endpoint {
  timeMs: number;
  /** Null for an address that no device has. */
  serviceName: ServiceName | null;
}

export function isSameEndpoint(first: Endpoint, second: Endpoint): boolean {
  return first.host === second.host && first.port === second.port;
}

/** Settles as `promise` does, unless `signal` aborts first. */
export function raceAbort<Value>(promise: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const rejectAborted = (): void => reject(new Error('signal aborted'));
    if (signal.aborted) {
      rejectAborted();
    }
    signal.addEventListener('abort', rejectAborted);
    promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', rejectAborted));
  });
}

/** Never resolves, like a request to an address that does not answer. */
export function waitForAbort(signal: AbortSignal): Promise<never> {
  return raceAbort(new Promise<never>(() => undefined), signal);
}

/** Routes in-memory sockets to the simulators that share it. */
export class Network {
  readonly devices = new Set<NetworkDevice>();
  readonly connectionAttempts: ConnectionAttempt[] = [];
  /** The TCP and UDP sockets that clients hold. */
  openSocketCount = 0;
  private readonly datagramListeners = new Set<(bytes: Uint8Array, sourceHost: string) => void>();

  readonly connectTcp: ConnectTcp = async (endpoint, handlers, signal) => {
    const { device, route } = this.findRoute(endpoint) ?? {};
    const { host, port } = endpoint;
    this.connectionAttempts.push({ timeMs: Date.now(), host, port, serviceName: route?.serviceName ?? null });
    if (!device || !route || route.accept === 'unreachable') {
      return waitForAbort(signal);
    }
    await raceAbort(device.context.timers.wait(getRoundTripMs(device.context)), signal);
    if (route.accept === 'refused') {
      throw new Error(`connection to ${host}:${port} refused`);
    }
    this.openSocketCount += 1;
    return openConnection(device.context, route.accept, handlers, () => (this.openSocketCount -= 1));
  };

  readonly sendHttpRequest: SendHttpRequest = async (endpoint, request, signal) => {
    const { device, route } = this.findRoute(endpoint) ?? {};
    if (!device || !route || route.accept === 'unreachable' || device.context.faults.has('timeout')) {
      return waitForAbort(signal);
    }
    const waitOneWay = (): Promise<void> => device.context.timers.wait(getRoundTripMs(device.context) / 2);
    await raceAbort(waitOneWay(), signal);
    if (route.accept === 'refused' || route.serviceName !== 'njspc') {
      throw new Error(`no HTTP server at ${endpoint.host}:${endpoint.port}`);
    }
    const response = await raceAbort(device.answerHttpRequest(request), signal);
    await raceAbort(waitOneWay(), signal);
    return response;
  };

  readonly openUdpSocket: OpenUdpSocket = async (onDatagram) => {
    let isOpen = true;
    const receive = (bytes: Uint8Array, sourceHost: string): void => {
      if (isOpen) {
        onDatagram(bytes, sourceHost);
      }
    };
    this.datagramListeners.add(receive);
    this.openSocketCount += 1;
    return {
      send: (bytes, destination) => {
        for (const device of this.devices) {
          const { timers, settings } = device.context;
          const reply = device.answerDatagram(bytes, destination);
          if (reply) {
            void timers
              .wait(getRoundTripMs(device.context))
              .then(() => receive(reply, settings.localEndpoint.host));
          }
        }
      },
      close: () => {
        isOpen = false;
        if (this.datagramListeners.delete(receive)) {
          this.openSocketCount -= 1;
        }
      },
    };
  };

  /** Delivers `bytes` to every open UDP socket. */
  injectDatagram(bytes: Uint8Array, sourceHost: string): void {
    this.datagramListeners.forEach((listener) => listener(bytes, sourceHost));
  }

  private findRoute(endpoint: Endpoint): { device: NetworkDevice; route: TcpRoute } | null {
    for (const device of this.devices) {
      const route = device.routeTcp(endpoint);
      if (route) {
        return { device, route };
      }
    }
    return null;
  }
}
