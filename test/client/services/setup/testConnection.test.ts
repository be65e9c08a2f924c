import { chooseSaveAction } from '@/services/setup/chooseSaveAction';
import { DEFAULT_SETTINGS } from '@/services/setup/connectionForm';
import type { ConnectionSettings, PathFailure, TestOptions } from '@/services/setup/testConnection';
import type { Services } from '@/services/createServices';
import { createSimulator } from '../../../../dev/simulator/createSimulator';
import { TEST_LOGIN } from '../../../../dev/simulator/testLogin';
import { advanceTimers, startServices } from '../../../support/startServices';

const BOTH_PATHS = {
  localHost: '192.168.1.50',
  systemName: TEST_LOGIN.systemName,
  password: TEST_LOGIN.password,
};

async function listOutcomes(
  { setup }: Services,
  settings: Partial<ConnectionSettings>,
  scope: TestOptions['scope'] = 'allPaths',
) {
  const results = setup.testConnection(
    { ...DEFAULT_SETTINGS, ...settings },
    {
      expectedAdapterId: setup.getSavedAdapterId(),
      scope,
      onProgress: () => undefined,
      signal: new AbortController().signal,
    },
  );
  await advanceTimers(20_000);
  return (await results).map(({ path, outcome }) => `${path} ${outcome}`);
}

it('tests both paths and leaves no socket open', async () => {
  const { services, simulator } = await startServices({ config: null });

  expect(await listOutcomes(services, BOTH_PATHS)).toEqual(['local connected', 'remote connected']);
  expect(simulator.network.openSocketCount).toBe(0);
});

it('skips the remote path with the scope firstConnection', async () => {
  const { services } = await startServices({ config: null });

  expect(await listOutcomes(services, BOTH_PATHS, 'firstConnection')).toEqual(['local connected']);
});

it('skips the remote path of an adapter without remote access', async () => {
  const { services } = await startServices({ config: null });

  expect(await listOutcomes(services, { ...BOTH_PATHS, localHost: '192.168.1.60' })).toEqual([
    'local connected',
  ]);
});

it('sends no password to a system name that belongs to another adapter than the address', async () => {
  const { services, simulator } = await startServices({ config: null });
  const localEndpoint = { host: '192.168.1.77', port: 80 };
  createSimulator({ network: simulator.network, macAddress: '00-C0-33-AA-BB-CC', localEndpoint });

  const outcomes = await listOutcomes(services, { ...BOTH_PATHS, localHost: localEndpoint.host });

  expect(outcomes).toEqual(['local connected', 'remote adapterMismatch']);
  expect(simulator.log.logins).toEqual([]);
});

it('recognises an adapter of another type as a different adapter', async () => {
  const { services } = await startServices();

  expect(await listOutcomes(services, { localHost: '192.168.1.60' })).toEqual(['local adapterMismatch']);
});

it('reports localNetworkDenied instead of adapterNotFound while local network access is denied', async () => {
  const { services } = await startServices({ config: null, device: { localNetworkPermission: 'denied' } });

  expect(await listOutcomes(services, { localHost: '192.168.1.99' })).toEqual(['local localNetworkDenied']);
});

it.each<[PathFailure['outcome'], PathFailure['outcome'], string]>([
  ['adapterNotFound', 'remoteUnreachable', 'confirmUnreachable'],
  ['adapterNotFound', 'passwordRejected', 'confirmUnreachable'],
  ['adapterMismatch', 'remoteUnreachable', 'confirmAdapterChange'],
  ['passwordRejected', 'passwordRejected', 'refuse'],
  ['unsupportedSystem', 'remoteUnreachable', 'refuse'],
])('after local %s and remote %s, the save action is %s', (localOutcome, remoteOutcome, expectedAction) => {
  const results: PathFailure[] = [
    { path: 'local', outcome: localOutcome },
    { path: 'remote', outcome: remoteOutcome },
  ];

  expect(chooseSaveAction(results, false)).toBe(expectedAction);
});
