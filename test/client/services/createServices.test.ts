import { CIRCUIT } from '../../../dev/simulator/equipment/scenarios';
import { advanceTimers, startServices } from '../../support/startServices';

const JETS_ON = { type: 'setCircuit', circuitId: CIRCUIT.jets, isOn: true };

describe('a service that throws on each status', () => {
  async function startWithFailingService() {
    const app = await startServices();
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    app.services.circuitSettings.recordCircuits = () => {
      throw new Error('recordCircuits failed');
    };
    return app;
  }

  it('does not prevent a confirmation', async () => {
    const { services } = await startWithFailingService();

    const result = services.commands.sendCommand(JETS_ON, 'control');
    await advanceTimers(10_000);

    expect((await result).outcome).toBe('confirmed');
  });

  it('does not keep the status from a later service', async () => {
    const { services, simulator, platform } = await startWithFailingService();
    await services.reminders.setEnabled('spaMode', true);

    simulator.panel.setCircuit(CIRCUIT.spa, true);
    await advanceTimers(5_000);

    expect(await platform.notifier.listScheduled()).toHaveLength(1);
  });
});

describe('a launch at which the storage cannot be read', () => {
  async function relaunchWithUnreadableStorage() {
    const app = await startServices();
    app.services.circuitSettings.renameControl(String(CIRCUIT.fountain), 'Cascade');
    await app.services.reminders.setEnabled('spaMode', true);
    app.simulator.panel.setCircuit(CIRCUIT.spa, true);
    await advanceTimers(5_000);
    const storedValues = new Map(app.platform.storage.values);
    app.platform.storage.failsReads = true;
    const services = await app.relaunch();
    await advanceTimers(60_000);
    return { ...app, services, storedValues };
  }

  it('cancels no armed reminder', async () => {
    const { platform } = await relaunchWithUnreadableStorage();

    expect(await platform.notifier.listScheduled()).toHaveLength(1);
  });

  it('overwrites no stored value', async () => {
    const { platform, storedValues } = await relaunchWithUnreadableStorage();

    expect(platform.storage.values).toEqual(storedValues);
  });

  it('connects once the storage can be read', async () => {
    const { services, platform } = await relaunchWithUnreadableStorage();

    platform.storage.failsReads = false;
    await advanceTimers(31_000);

    expect(services.stores.connection.getState().status.phase).toBe('connected');
  });
});

it('logs a stored value that it cannot use', async () => {
  const { services } = await startServices({
    prepareEnvironment: ({ platform }) =>
      void platform.storage.values.set('warmside.lightShow', '{"version":99}'),
  });

  expect(services.stores.connectionLog.getState().entries).toContainEqual(
    expect.objectContaining({ result: 'storedValueRejected', storeName: 'lightShow' }),
  );
});

describe('a stored time zone that the device does not know', () => {
  async function relaunchWithUnknownZone() {
    const app = await startServices();
    await app.services.clock.setAutoSync(true);
    await advanceTimers(1_000);
    app.forceQuit();
    const { values } = app.platform.storage;
    values.forEach((json, key) => values.set(key, json.replaceAll('America/Phoenix', 'Mars/Olympus_Mons')));
    app.platform.device.timeZone = 'Europe/Paris';
    const services = await app.relaunch();
    await advanceTimers(10_000);
    return { ...app, services };
  }

  it('does not prevent the connection', async () => {
    const { services } = await relaunchWithUnknownZone();

    expect(services.stores.connection.getState().controllerStatus).toBe('ready');
  });

  it("does not let auto sync move the controller's clock to the device's zone", async () => {
    const { simulator } = await relaunchWithUnknownZone();

    expect(simulator.log.writes).toEqual([]);
  });
});
