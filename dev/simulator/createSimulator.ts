import type { AxiosAdapter } from 'axios';
import type { ConnectTcp, OpenUdpSocket } from '../../shared/controller/transport';
import type { DiscoveredAdapter } from '../../shared/domain/adapter';
import { switchCircuit } from './equipment/circuitRules';
import { Controller } from './equipment/Controller';
import { CIRCUIT_FUNCTION } from './equipment/Equipment';
import { Panel } from './equipment/Panel';
import { SCENARIOS, type Scenario } from './equipment/scenarios';
import { WriteHandler } from './equipment/WriteHandler';
import type { Fault } from './faults';
import type { SimulatedHistory } from './history/SimulatedHistory';
import { createAxiosAdapter } from './network/createAxiosAdapter';
import { createDevice } from './network/createDevice';
import { Network, type NetworkDevice } from './network/Network';
import { NjspcServer } from './njspc/NjspcServer';
import { SIMULATED_DISPATCHER } from './ports';
import { ScreenLogicAdapter } from './screenlogic/ScreenLogicAdapter';
import {
  getSystemName,
  isLocalPathDown,
  type ActivityLog,
  type ScreenLogicPath,
  type SimulatorContext,
  type SimulatorSettings,
} from './SimulatorContext';
import { TEST_LOGIN } from './testLogin';
import { Timers } from './Timers';

export { ALARM_FLAG, DAY, EQUIPMENT_FLAG, HEAT_MODE, SCHEDULE_FLAG } from './equipment/Equipment';
export { CIRCUIT, type Scenario } from './equipment/scenarios';
export type { Fault } from './faults';
export { MESSAGE } from './screenlogic/wire';

export interface SimulatorOptions extends Partial<SimulatorSettings> {
  scenario?: Scenario;
  /** When false, the controller starts without schedules and egg timers. */
  hasSchedules?: boolean;
  /** When false, the ScreenLogic adapter has no history, and records none. */
  hasHistory?: boolean;
  /** Another simulator's network. This one then needs its own `macAddress` and endpoints. */
  network?: Network;
}

const DEFAULT_SETTINGS: SimulatorSettings = {
  macAddress: TEST_LOGIN.macAddress,
  password: TEST_LOGIN.password,
  localEndpoint: { host: '192.168.1.50', port: 80 },
  njspcEndpoint: { host: '192.168.1.60', port: 4200 },
  remoteEndpoint: { host: '203.0.113.10', port: 20827 },
  dispatcher: SIMULATED_DISPATCHER,
  roundTripMs: 0,
  applyDelayMs: 200,
  scheduleWriteDelayMs: 0,
  runsSchedules: false,
  advertisesNjspc: false,
};

/** A controller with a ScreenLogic adapter and an njsPC host, on an in-memory network. */
export class Simulator {
  readonly settings: SimulatorSettings;
  readonly log: ActivityLog = {
    logins: [],
    subscriptions: [],
    lookups: [],
    writes: [],
    requestCounts: new Map(),
  };
  readonly context: SimulatorContext;
  readonly network: Network;
  readonly panel: Panel;
  readonly connectTcp: ConnectTcp;
  readonly openUdpSocket: OpenUdpSocket;
  readonly httpAdapter: AxiosAdapter;
  scenario: Scenario;
  private readonly controller: Controller;
  private readonly adapter: ScreenLogicAdapter;
  private readonly device: NetworkDevice;

  constructor({
    scenario = 'easyTouch',
    hasSchedules = true,
    hasHistory = true,
    network = new Network(),
    ...settings
  }: SimulatorOptions) {
    this.scenario = scenario;
    this.settings = { ...DEFAULT_SETTINGS, ...settings };
    this.context = { settings: this.settings, faults: new Set(), timers: new Timers(), log: this.log };
    this.controller = new Controller(this.context, SCENARIOS[scenario].createEquipment());
    this.panel = new Panel(this.controller);
    if (!hasSchedules) {
      this.panel.clearSchedules();
    }
    if (!hasHistory) {
      this.setHistory({ samples: {}, runs: {} });
    }
    const writeHandler = new WriteHandler(this.context, this.controller);
    const njspc = new NjspcServer(this.context, this.controller, writeHandler);
    this.adapter = new ScreenLogicAdapter(this.context, this.controller, writeHandler);
    this.device = createDevice(this.context, network, this.adapter, njspc);
    this.network = network;
    network.devices.add(this.device);
    this.connectTcp = network.connectTcp;
    this.openUdpSocket = network.openUdpSocket;
    this.httpAdapter = createAxiosAdapter(network.sendHttpRequest);
  }

  get systemName(): string {
    return getSystemName(this.context);
  }

  /** Stands in for a DNS-SD browse, which finds the njsPC host when `settings.advertisesNjspc` is true. */
  readonly browseHttpAdapters = (onFound: (adapter: DiscoveredAdapter) => void): void => {
    if (this.settings.advertisesNjspc && !isLocalPathDown(this.context)) {
      onFound({ adapterType: 'njspc', ...this.settings.njspcEndpoint, name: 'njsPC on raspberrypi' });
    }
  };

  setScenario(scenario: Scenario): void {
    this.scenario = scenario;
    this.dropConnections();
    this.panel.updateEquipment(SCENARIOS[scenario].createEquipment());
  }

  /** The ScreenLogic adapter serves `history` from now on, and nothing else. */
  setHistory(history: SimulatedHistory): void {
    this.controller.historyRecorder.fixedHistory = history;
  }

  setFault(fault: Fault, isActive = true): void {
    const { faults } = this.context;
    this.controller.update((equipment) => {
      if (!isActive) {
        faults.delete(fault);
        return;
      }
      faults.add(fault);
      const poolCircuit = equipment.circuits.find(
        ({ functionCode }) => functionCode === CIRCUIT_FUNCTION.pool,
      );
      if (fault === 'freezeProtection' && poolCircuit) {
        switchCircuit(poolCircuit, true, Date.now());
      }
    });
    if (isActive && (fault === 'unplugged' || fault === 'booting')) {
      this.dropConnections();
    } else if (isActive && fault === 'localUnreachable') {
      this.dropConnections('local');
    }
  }

  clearFault(fault: Fault): void {
    this.setFault(fault, false);
  }

  /** Closes the open ScreenLogic connections, on `path` or on both paths. */
  dropConnections(path?: ScreenLogicPath): void {
    this.adapter.listSessions(path).forEach((session) => session.close());
  }

  /** The open ScreenLogic connections stay open and never answer again. New ones work. */
  silenceConnections(): void {
    this.adapter.listSessions().forEach((session) => (session.isSilent = true));
  }

  /** Closes the open ScreenLogic connections, and the next `closedAttemptCount` after their preamble. */
  reboot(closedAttemptCount = 3): void {
    this.adapter.reboot(closedAttemptCount);
  }

  /** Gives the ScreenLogic adapter another address, as a new DHCP lease does. */
  moveAdapter(host: string): void {
    this.settings.localEndpoint = { ...this.settings.localEndpoint, host };
    this.dropConnections('local');
  }

  /** Sends `bytes` on every open ScreenLogic connection. */
  injectBytes(bytes: Uint8Array): void {
    this.adapter.listSessions().forEach((session) => session.sendBytes(bytes));
  }

  /** Leaves the network and cancels every timer. Clients are not notified. */
  dispose(): void {
    this.network.devices.delete(this.device);
    this.context.timers.dispose();
    this.silenceConnections();
  }
}

export function createSimulator(options: SimulatorOptions = {}): Simulator {
  return new Simulator(options);
}
