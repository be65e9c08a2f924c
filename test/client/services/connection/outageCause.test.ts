import { advanceTimers, startServices } from '../../../support/startServices';
import { getConnectionSummary, prepareFaults } from './connectionState';

/** Longer than an attempt on both paths after the longest backoff. */
const RETRY_DURATION_MS = 60_000;

it.each([
  ['remoteNotConfigured', 'remoteNotConfigured'],
  ['dispatcherTimeout', 'dispatcherUnreachable'],
  ['resetAfterLookup', 'remoteUnreachable'],
  ['passwordRejected', 'passwordRejected'],
])('reports the fault %s as %s on a Wi-Fi network without the adapter', async (fault, expectedCode) => {
  const { services } = await startServices({ prepareEnvironment: prepareFaults('localUnreachable', fault) });

  await advanceTimers(RETRY_DURATION_MS);

  expect(getConnectionSummary(services)).toBe(expectedCode);
});

it('reports a missing password, not a rejected one', async () => {
  const { services } = await startServices({
    password: '',
    prepareEnvironment: prepareFaults('localUnreachable'),
  });

  await advanceTimers(RETRY_DURATION_MS);

  expect(getConnectionSummary(services)).toBe('passwordMissing');
});

it('connects remotely to an adapter that has no password', async () => {
  const { services } = await startServices({ config: { mode: 'remote' }, simulator: { password: '' } });

  expect(getConnectionSummary(services)).toBe('remote');
});

it.each(['', 'wrong'])('does not blame the password "%s" for an unplugged adapter', async (password) => {
  const { services, simulator } = await startServices({
    password,
    prepareEnvironment: prepareFaults('localUnreachable'),
  });
  await advanceTimers(3_000);

  simulator.setFault('unplugged');
  await advanceTimers(RETRY_DURATION_MS);

  expect(getConnectionSummary(services)).toBe('remoteUnreachable');
});

it("connects on the adapter's subnet after another subnet has rejected the password", async () => {
  const { services, simulator, platform } = await startServices({
    config: { mode: 'local' },
    password: 'wrong',
    prepareEnvironment: prepareFaults('localPasswordRequired'),
  });

  simulator.clearFault('localPasswordRequired');
  platform.setNetworkType('lan');
  await advanceTimers(0);

  expect(getConnectionSummary(services)).toBe('local');
});
