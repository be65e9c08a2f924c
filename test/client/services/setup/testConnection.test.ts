import { chooseSaveAction } from '@/services/setup/chooseSaveAction';
import { DEFAULT_SETTINGS } from '@/services/setup/connectionForm';
import type { ConnectionSettings, PathFailure } from '@/services/setup/testConnection';
import type { Services } from '@/services/createServices';
import { createSimulator } from '../../../../dev/simulator/createSimulator';
import { TEST_LOGIN } from '../../../../dev/simulator/testLogin';
import { advanceTimers, startServices } from '../../../support/startServices';

const BOTH_PATHS = {
  localHost: '192.168.1.50',
  systemName: TEST_LOGIN.systemName,
  password: TEST_LOGIN.password,
};

async function listOutcomes({ setup }: Services, settings: Partial<ConnectionSettings>) {
  const results = setup.testConnection(
    { ...DEFAULT_SETTINGS, ...settings },
    {
      expectedAdapter: setup.getSavedAdapter(),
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
  ['adapterNotFound', 'remoteUnreachable', 'unreachable'],
  ['adapterNotFound', 'passwordMissing', 'unreachable'],
  ['adapterNotFound', 'passwordRejected', 'refuse'],
  ['adapterMismatch', 'remoteUnreachable', 'adapterChange'],
  ['passwordMissing', 'passwordMissing', 'refuse'],
  ['passwordRejected', 'passwordRejected', 'refuse'],
  ['unsupportedSystem', 'remoteUnreachable', 'refuse'],
])('after local %s and remote %s, the save action is %s', (localOutcome, remoteOutcome, expectedAction) => {
  const results: PathFailure[] = [
    { path: 'local', outcome: localOutcome, settings: DEFAULT_SETTINGS, expectedAdapter: null },
    { path: 'remote', outcome: remoteOutcome, settings: DEFAULT_SETTINGS, expectedAdapter: null },
  ];

  expect(chooseSaveAction(results, false)).toBe(expectedAction);
});
