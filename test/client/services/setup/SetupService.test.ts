import { DEFAULT_SETTINGS } from '@/services/setup/connectionForm';
import { advanceTimers, startServices } from '../../../support/startServices';

const PASSWORD_KEY = 'warmside.remotePassword';
const LOCAL_SETTINGS = { ...DEFAULT_SETTINGS, localHost: '192.168.1.50' };
const SAME_ADAPTER = { adapter: null, isAdapterChange: false };

describe('saveSettings', () => {
  it('connects with the saved settings', async () => {
    const { services } = await startServices({ config: null });

    await services.setup.saveSettings(LOCAL_SETTINGS, SAME_ADAPTER);
    await advanceTimers(0);

    expect(services.stores.connection.getState().status).toMatchObject({ phase: 'connected', path: 'local' });
  });

  it.each(['0042', '', 'Sixteen chars !x', ' padded '])(
    'logs in remotely with the password "%s" after a relaunch',
    async (password) => {
      const { services, simulator, relaunch } = await startServices({
        config: null,
        simulator: { password },
      });
      const settings = { ...DEFAULT_SETTINGS, systemName: simulator.systemName, password };
      await services.setup.saveSettings(settings, SAME_ADAPTER);

      const { setup, stores } = await relaunch();

      expect(await setup.readPassword()).toBe(password);
      expect(stores.connection.getState().status).toMatchObject({ phase: 'connected', path: 'remote' });
    },
  );

  it('keeps the password in the keychain only', async () => {
    const { services, platform } = await startServices({ config: null });

    await services.setup.saveSettings({ ...LOCAL_SETTINGS, password: 'hunter2' }, SAME_ADAPTER);

    expect(platform.secureStorage.values.get(PASSWORD_KEY)).toBe('hunter2');
    expect([...platform.storage.values.values()].join()).not.toContain('hunter2');
  });

  it('removes the keychain entry when the password is cleared', async () => {
    const { services, platform } = await startServices();

    await services.setup.saveSettings(LOCAL_SETTINGS, SAME_ADAPTER);

    expect(platform.secureStorage.values.has(PASSWORD_KEY)).toBe(false);
  });

  it("stores the phone's time zone at the first setup only", async () => {
    const { services, platform } = await startServices({
      config: null,
      device: { timeZone: 'America/Denver' },
    });
    await services.setup.saveSettings(LOCAL_SETTINGS, SAME_ADAPTER);

    platform.device.timeZone = 'Europe/Paris';
    await services.setup.saveSettings({ ...LOCAL_SETTINGS, mode: 'local' }, SAME_ADAPTER);

    expect(services.stores.config.getState().config?.timeZone).toBe('America/Denver');
  });

  it('retries a path that had rejected the previous password', async () => {
    const { services, simulator } = await startServices({ config: { mode: 'remote' }, password: 'wrong' });
    const { systemName, settings } = simulator;

    await services.setup.saveSettings(
      { ...DEFAULT_SETTINGS, systemName, password: settings.password },
      SAME_ADAPTER,
    );
    await advanceTimers(0);

    expect(services.stores.connection.getState().status.phase).toBe('connected');
  });

  it.each(['storage', 'secureStorage'] as const)(
    'changes nothing when %s refuses the write',
    async (name) => {
      const { services, platform, simulator } = await startServices();
      platform[name].failsWrites = true;

      const saving = services.setup.saveSettings({ ...LOCAL_SETTINGS, password: 'new' }, SAME_ADAPTER);

      await expect(saving).rejects.toThrow('failsWrites');
      expect(services.stores.config.getState().config?.systemName).toBe(simulator.systemName);
      expect(await services.setup.readPassword()).toBe(simulator.settings.password);
    },
  );

  it('keeps the saved identity for an address that did not answer', async () => {
    const { services } = await startServices();
    const adapter = services.setup.getSavedAdapter();

    await services.setup.saveSettings({ ...LOCAL_SETTINGS, localHost: '192.168.1.99' }, SAME_ADAPTER);

    expect(adapter).not.toBeNull();
    expect(services.setup.getSavedAdapter()).toEqual(adapter);
  });

  it('discards the identity and the cached state on a change of adapter', async () => {
    const { services } = await startServices();
    const settings = { ...LOCAL_SETTINGS, localHost: '192.168.1.99' };

    await services.setup.saveSettings(settings, { adapter: null, isAdapterChange: true });

    expect(services.setup.getSavedAdapter()).toBeNull();
    expect(services.stores.stateCache.getState().state).toBeNull();
  });
});

describe('forgetController', () => {
  it('erases the storage and the keychain', async () => {
    const { services, platform } = await startServices();

    await services.setup.forgetController();
    await advanceTimers(60_000);

    expect([...platform.storage.values.keys(), ...platform.secureStorage.values.keys()]).toEqual([]);
  });

  it('closes the connection', async () => {
    const { services, simulator } = await startServices();

    await services.setup.forgetController();
    await advanceTimers(0);

    expect(simulator.network.openSocketCount).toBe(0);
  });

  it('keeps the controller when the keychain entry cannot be erased', async () => {
    const { services, platform } = await startServices();
    platform.secureStorage.failsWrites = true;

    await expect(services.setup.forgetController()).rejects.toThrow('failsWrites');
    await advanceTimers(0);

    expect(services.stores.connection.getState().status.phase).toBe('connected');
  });
});
