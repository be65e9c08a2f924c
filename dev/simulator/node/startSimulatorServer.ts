import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import type { Endpoint } from '../../../shared/controller/transport';
import { createSimulator, type Simulator, type SimulatorOptions } from '../createSimulator';
import type { SimulatorPorts } from '../ports';
import { createConsoleServer, type ConsoleOptions } from './createConsoleServer';
import { createDiscoveryResponder, createNjspcForwarder, createTcpForwarder } from './forwarders';

const LOOPBACK_HOST = '127.0.0.1';
const ANY_HOST = '0.0.0.0';
const EPHEMERAL_PORTS: SimulatorPorts = {
  console: 0,
  dispatcher: 0,
  adapter: 0,
  remote: 0,
  njspc: 0,
  discovery: 0,
};

export interface SimulatorServerOptions extends SimulatorOptions, ConsoleOptions {
  /** The address to listen on; loopback by default. */
  host?: string;
  /** An omitted port is ephemeral. */
  ports?: Partial<SimulatorPorts>;
}

export interface SimulatorServer {
  simulator: Simulator;
  endpoints: Record<keyof SimulatorPorts, Endpoint>;
  consoleUrl: string;
  close(): Promise<void>;
}

/** Exposes a simulator on real ports. Its dispatcher returns `endpoints.remote`. */
export async function startSimulatorServer(options: SimulatorServerOptions = {}): Promise<SimulatorServer> {
  const { host = LOOPBACK_HOST, ports: requestedPorts, pageDirectory, panels, ...simulatorOptions } = options;
  const simulator = createSimulator(simulatorOptions);
  const { settings } = simulator;
  const ports = { ...EPHEMERAL_PORTS, ...requestedPorts };
  const closers = new Set<() => unknown>([() => simulator.dispose()]);

  async function close(): Promise<void> {
    const results = [...closers].map((closeResource) => closeResource());
    closers.clear();
    await Promise.all(results);
  }

  function recordPort(name: keyof SimulatorPorts, port: number): Endpoint {
    ports[name] = port;
    return { host: host === ANY_HOST ? LOOPBACK_HOST : host, port };
  }

  async function listenTcp(name: keyof SimulatorPorts, server: Server): Promise<Endpoint> {
    server.on('connection', (socket) => {
      const destroySocket = (): unknown => socket.destroy();
      closers.add(destroySocket);
      socket.on('close', () => closers.delete(destroySocket));
    });
    await once(server.listen(ports[name], host), 'listening');
    closers.add(() => once(server.close(), 'close'));
    return recordPort(name, (server.address() as AddressInfo).port);
  }

  async function listenUdp(adapter: Endpoint): Promise<Endpoint> {
    const socket = createDiscoveryResponder(simulator, adapter);
    closers.add(() => once(socket.close(), 'close'));
    await once(socket.bind(ports.discovery, host), 'listening');
    return recordPort('discovery', socket.address().port);
  }

  const forwardTo = (name: 'localEndpoint' | 'remoteEndpoint' | 'dispatcher'): Server =>
    createTcpForwarder(simulator, () => settings[name]);

  try {
    const adapter = await listenTcp('adapter', forwardTo('localEndpoint'));
    settings.remoteEndpoint = await listenTcp('remote', forwardTo('remoteEndpoint'));
    const endpoints = {
      adapter,
      remote: settings.remoteEndpoint,
      dispatcher: await listenTcp('dispatcher', forwardTo('dispatcher')),
      njspc: await listenTcp('njspc', createNjspcForwarder(simulator)),
      discovery: await listenUdp(adapter),
      console: await listenTcp('console', createConsoleServer(simulator, ports, { pageDirectory, panels })),
    };
    return {
      simulator,
      endpoints,
      consoleUrl: `http://${endpoints.console.host}:${endpoints.console.port}`,
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
