import { advanceTimers, startServices } from '../../../support/startServices';
import { countAttempts, getConnectionSummary, prepareFaults } from './connectionState';

describe('Automatic mode on Wi-Fi', () => {
  it('uses the local path without contacting the dispatcher', async () => {
    const { services, simulator } = await startServices();

    expect(getConnectionSummary(services)).toBe('local');
    expect(countAttempts(simulator, 'dispatcher')).toBe(0);
  });

  it('goes remote after 3 s when the local login never answers', async () => {
    const { services } = await startServices({ prepareEnvironment: prepareFaults('localLoginTimeout') });

    await advanceTimers(2_999);
    expect(getConnectionSummary(services)).toBe('connecting');
    await advanceTimers(1);
    expect(getConnectionSummary(services)).toBe('remote');
  });

  it('records the path that worked', async () => {
    const { services } = await startServices({ prepareEnvironment: prepareFaults('localUnreachable') });

    await advanceTimers(3_000);

    expect(services.stores.config.getState().config.lastPath).toBe('remote');
  });

  it('is offline after 13 s when neither path answers', async () => {
    const { services } = await startServices({ prepareEnvironment: prepareFaults('unplugged') });

    await advanceTimers(13_000);

    expect(getConnectionSummary(services)).toBe('remoteUnreachable');
  });

  it('logs each attempt with its path, duration and result', async () => {
    const { services } = await startServices({ prepareEnvironment: prepareFaults('localUnreachable') });

    await advanceTimers(3_000);

    expect(services.stores.connectionLog.getState().entries).toMatchObject([
      { path: 'remote', durationMs: 0, result: 'connected' },
      { path: 'local', durationMs: 3_000, result: 'adapterNotFound' },
    ]);
  });

  it('does not try an unsupported system again on either path', async () => {
    const { services, simulator } = await startServices({ simulator: { scenario: 'unsupported' } });

    await advanceTimers(120_000);

    expect(getConnectionSummary(services)).toBe('unsupportedSystem');
    expect(simulator.log.logins).toHaveLength(1);
  });
});

describe('Automatic mode on cellular', () => {
  const device = { networkType: 'cellular' };

  it('goes remote without waiting for the local timeout', async () => {
    const { services } = await startServices({
      device,
      prepareEnvironment: prepareFaults('localUnreachable'),
    });

    expect(getConnectionSummary(services)).toBe('remote');
  });

  it('keeps only the local connection when a VPN makes both paths work', async () => {
    const { services, simulator } = await startServices({ device, simulator: { roundTripMs: 80 } });

    await advanceTimers(2_000);

    expect(getConnectionSummary(services)).toBe('local');
    expect(simulator.network.openSocketCount).toBe(1);
  });

  it('reports the remote error when both paths fail', async () => {
    const prepareEnvironment = prepareFaults('localUnreachable', 'remoteNotConfigured');
    const { services } = await startServices({ device, prepareEnvironment });

    await advanceTimers(3_000);

    expect(getConnectionSummary(services)).toBe('remoteNotConfigured');
  });
});

describe('single-path modes', () => {
  it('never contacts the dispatcher in Local only', async () => {
    const { simulator } = await startServices({
      config: { mode: 'local' },
      prepareEnvironment: prepareFaults('localUnreachable'),
    });

    await advanceTimers(60_000);

    expect(countAttempts(simulator, 'dispatcher')).toBe(0);
  });

  it('never contacts the local address in Remote only', async () => {
    const { simulator } = await startServices({
      config: { mode: 'remote' },
      prepareEnvironment: prepareFaults('dispatcherTimeout'),
    });

    await advanceTimers(60_000);

    expect(countAttempts(simulator, 'local')).toBe(0);
  });
});

describe('local network permission', () => {
  it('reports a denial while the local path fails', async () => {
    const device = { localNetworkPermission: 'denied' };
    const { services } = await startServices({
      device,
      prepareEnvironment: prepareFaults('localUnreachable'),
    });

    expect(services.stores.connection.getState().isLocalNetworkDenied).toBe(true);
  });

  it('ignores a denial in Remote only', async () => {
    const { services } = await startServices({
      config: { mode: 'remote' },
      device: { localNetworkPermission: 'denied' },
    });

    expect(services.stores.connection.getState().isLocalNetworkDenied).toBe(false);
  });
});
