import { createSimulator } from '../../../../dev/simulator/createSimulator';
import { TEST_LOGIN } from '../../../../dev/simulator/testLogin';
import { NJSPC_CONFIG } from '../../../support/seedStorage';
import { advanceTimers, startServices } from '../../../support/startServices';
import { getConnectionSummary } from './connectionState';

/** Moves the adapter to `newHost` and gives its previous address to another adapter, which it returns. */
function swapAddress(simulator, newHost) {
  const { localEndpoint } = simulator.settings;
  simulator.moveAdapter(newHost);
  return createSimulator({
    network: simulator.network,
    macAddress: '00-C0-33-AA-BB-CC',
    localEndpoint,
    remoteEndpoint: { host: '203.0.113.99', port: 80 },
  });
}

it('saves the MAC address of the first adapter that it connects to', async () => {
  const { services } = await startServices();

  expect(services.stores.config.getState().config.adapter.adapterId).toBe(TEST_LOGIN.macAddress);
});

it('finds a moved adapter by its identity and saves the new address', async () => {
  const { services, simulator } = await startServices({ config: { mode: 'local' } });

  swapAddress(simulator, '192.168.1.77');
  await advanceTimers(5_000);

  expect(getConnectionSummary(services)).toBe('local');
  expect(services.stores.config.getState().config.localHost).toBe('192.168.1.77');
});

it('sends no login and no command to another adapter at the saved address', async () => {
  const { services, simulator } = await startServices({ config: { mode: 'local' } });

  const otherAdapter = swapAddress(simulator, '192.168.1.77');
  await advanceTimers(0);
  void services.commands.setHeatMode('spa', 'off');
  await advanceTimers(30_000);

  expect(otherAdapter.log.logins).toEqual([]);
  expect(otherAdapter.log.writes).toEqual([]);
});

it('does not delay the remote attempt while it searches', async () => {
  const { services, simulator } = await startServices();

  swapAddress(simulator, '192.168.1.77');
  await advanceTimers(0);

  expect(getConnectionSummary(services)).toBe('remote');
});

it('returns from the remote path once the search has found the adapter', async () => {
  const { services, simulator } = await startServices();

  swapAddress(simulator, '192.168.1.77');
  await advanceTimers(5_000);

  expect(getConnectionSummary(services)).toBe('local');
});

it('does not follow an adapter without a permanent id to another address', async () => {
  const { services, simulator } = await startServices({
    config: NJSPC_CONFIG,
    simulator: { advertisesNjspc: true },
  });
  await advanceTimers(1_000);

  simulator.settings.njspcEndpoint = { host: '192.168.1.61', port: 4200 };
  await advanceTimers(60_000);

  expect(getConnectionSummary(services)).toBe('adapterNotFound');
});

it.each([
  ['njsPC', { mode: 'local' }, '192.168.1.60'],
  ['ScreenLogic', NJSPC_CONFIG, '192.168.1.50'],
])(
  "reports a different adapter when the address of %s was saved over the other type's",
  async (_name, config, localHost) => {
    const { services, simulator } = await startServices({ config });
    simulator.settings.macAddress = '00-C0-33-AA-BB-CC';
    const settings = { ...services.stores.config.getState().config, localHost, password: '' };

    await services.setup.saveSettings(settings, { adapter: null, isAdapterChange: false });
    await advanceTimers(30_000);

    expect(getConnectionSummary(services)).toBe('adapterMismatch');
  },
);
