import { advanceTimers, startServices } from '../../../support/startServices';
import { getConnectionSummary, prepareFaults } from './connectionState';

it('recovers from an adapter that closes three connections while booting, without logging passwordRejected', async () => {
  const { services, simulator } = await startServices({ config: { mode: 'local' } });

  simulator.reboot(3);
  await advanceTimers(15_000);

  const results = services.stores.connectionLog.getState().entries.map((entry) => entry.result);
  expect(getConnectionSummary(services)).toBe('local');
  expect(results).not.toContain('passwordRejected');
});

it('reconnects at once and subscribes again when the socket closes', async () => {
  const { services, simulator } = await startServices();

  simulator.dropConnections();
  await advanceTimers(0);

  expect(getConnectionSummary(services)).toBe('local');
  expect(simulator.log.subscriptions).toHaveLength(2);
});

it('reconnects and subscribes again when the socket stays open and silent', async () => {
  const { services, simulator } = await startServices();

  simulator.silenceConnections();
  await advanceTimers(10_000);

  expect(getConnectionSummary(services)).toBe('local');
  expect(simulator.log.subscriptions).toHaveLength(2);
});

it('looks the adapter up again and authenticates when its remote port changes', async () => {
  const { simulator } = await startServices({ config: { mode: 'remote' } });

  simulator.settings.remoteEndpoint = { ...simulator.settings.remoteEndpoint, port: 31_000 };
  simulator.dropConnections();
  await advanceTimers(0);

  expect(simulator.network.connectionAttempts.at(-1).port).toBe(31_000);
  expect(simulator.log.logins[1]).toMatchObject({ path: 'remote', hasPassword: true, isAccepted: true });
});

it('backs off while the adapter stays unreachable', async () => {
  const { services } = await startServices({
    config: { mode: 'remote' },
    prepareEnvironment: prepareFaults('remoteNotConfigured'),
  });

  await advanceTimers(60_000);

  // Without jitter the attempts start at 0, 1, 3, 7, 15 and 31 s; jitter can add a seventh.
  expect([6, 7]).toContain(services.stores.connectionLog.getState().entries.length);
});

it('backs off when the adapter drops every connection right after the login', async () => {
  const { simulator } = await startServices({ config: { mode: 'local' } });

  for (let elapsedMs = 0; elapsedMs < 10_000; elapsedMs += 100) {
    simulator.dropConnections();
    await advanceTimers(100);
  }

  expect(simulator.log.logins.length).toBeLessThanOrEqual(5);
});

it('changes path when the network changes', async () => {
  const { services, simulator, platform } = await startServices();

  simulator.silenceConnections();
  simulator.setFault('localLoginTimeout');
  platform.setNetworkType('cellular');
  await advanceTimers(0);

  expect(getConnectionSummary(services)).toBe('remote');
});

it('keeps the last state when malformed bytes close the connection', async () => {
  const { services, simulator } = await startServices();
  const { state } = services.stores.stateCache.getState();
  const headerWithOversizedLength = Uint8Array.of(0, 0, 0xd4, 0x30, 0xff, 0xff, 0xff, 0x7f);

  simulator.setFault('localLoginTimeout');
  simulator.injectBytes(headerWithOversizedLength);
  await advanceTimers(0);

  expect(getConnectionSummary(services)).toBe('connecting');
  expect(services.stores.stateCache.getState().state).toBe(state);
});

describe('a rejected password', () => {
  const options = { config: { mode: 'remote' }, password: 'wrong' };

  it('is not retried over time, on returning to the app or after a relaunch', async () => {
    const { simulator, platform, relaunch } = await startServices(options);

    await advanceTimers(120_000);
    platform.setForeground(false);
    platform.setForeground(true);
    await advanceTimers(0);
    const services = await relaunch();

    expect(simulator.log.logins).toHaveLength(1);
    expect(getConnectionSummary(services)).toBe('passwordRejected');
  });

  it('is retried when the user asks', async () => {
    const { services, simulator } = await startServices(options);
    simulator.settings.password = 'wrong';

    await services.connection.refresh();

    expect(getConnectionSummary(services)).toBe('remote');
  });

  it('does not stop Automatic mode from retrying the local path', async () => {
    const { services, simulator } = await startServices({
      password: 'wrong',
      prepareEnvironment: prepareFaults('localUnreachable'),
    });
    await advanceTimers(10_000);

    simulator.clearFault('localUnreachable');
    await advanceTimers(30_000);

    expect(getConnectionSummary(services)).toBe('local');
    expect(simulator.log.logins.filter(({ path }) => path === 'remote')).toHaveLength(1);
  });
});
