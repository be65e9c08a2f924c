import { advanceTimers, startServices } from '../../../support/startServices';
import { countAttempts, getConnectionSummary, prepareFaults } from './connectionState';

async function startRemotely(options = {}) {
  const app = await startServices({ prepareEnvironment: prepareFaults('localUnreachable'), ...options });
  await advanceTimers(3_000);
  return app;
}

it('returns to the local path within a minute, and leaves one socket open', async () => {
  const { services, simulator } = await startRemotely();

  simulator.clearFault('localUnreachable');
  await advanceTimers(60_000);

  expect(getConnectionSummary(services)).toBe('local');
  expect(simulator.network.openSocketCount).toBe(1);
});

it('returns to the local path on a refresh', async () => {
  const { services, simulator } = await startRemotely();
  simulator.clearFault('localUnreachable');

  await services.connection.refresh();

  expect(getConnectionSummary(services)).toBe('local');
});

it('keeps the remote connection while the local path still fails', async () => {
  const { simulator } = await startRemotely();

  await advanceTimers(300_000);

  expect(simulator.log.logins).toMatchObject([{ path: 'remote' }]);
});

it('does not replace the connection under a pending command', async () => {
  const { services, simulator } = await startRemotely({ simulator: { applyDelayMs: 5_000 } });
  await advanceTimers(59_000);
  simulator.clearFault('localUnreachable');

  void services.commands.setHeatMode('spa', 'off');
  await advanceTimers(2_000);

  expect(getConnectionSummary(services)).toBe('remote');
});

it.each([
  ['on cellular', { device: { networkType: 'cellular' } }],
  ['in Remote only', { config: { mode: 'remote' } }],
])('does not try the local path again %s', async (_name, options) => {
  const { simulator } = await startRemotely(options);
  const attemptCount = countAttempts(simulator, 'local');

  await advanceTimers(300_000);

  expect(countAttempts(simulator, 'local')).toBe(attemptCount);
});

it('stops trying in the background', async () => {
  const { simulator, platform } = await startRemotely();
  const attemptCount = countAttempts(simulator, 'local');

  platform.setForeground(false);
  await advanceTimers(300_000);

  expect(countAttempts(simulator, 'local')).toBe(attemptCount);
});
