import type { Endpoint } from '../../shared/controller/transport';

/** The ports of `npm run dev`. `console` also serves the bridge; `discovery` is UDP. */
export const DEFAULT_PORTS = {
  console: 4100,
  dispatcher: 4150,
  adapter: 4180,
  remote: 4181,
  njspc: 4200,
  discovery: 1444,
};

export type SimulatorPorts = typeof DEFAULT_PORTS;

/** The dispatcher's address on the in-memory network and through the bridge. */
export const SIMULATED_DISPATCHER: Endpoint = { host: 'dispatcher.test', port: 500 };
