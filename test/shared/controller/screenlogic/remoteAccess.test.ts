import {
  openRemoteScreenLogic,
  type RemoteScreenLogicOptions,
} from '@shared/controller/screenlogic/openScreenLogic';
import { MESSAGE, type SimulatorOptions } from '../../../../dev/simulator/createSimulator';
import { PayloadWriter } from '../../../../dev/simulator/screenlogic/wire';
import { getErrorCode, runUntilSettled } from '../driverHarness';
import { createInterceptedAdapter, replacePayload } from './interceptFrames';

function createRemoteAdapter(simulatorOptions?: SimulatorOptions) {
  const { simulator, options, replaceResponse } = createInterceptedAdapter(simulatorOptions);
  const { dispatcher, password, remoteEndpoint } = simulator.settings;
  const openRemote = (overrides: Partial<RemoteScreenLogicOptions> = {}) =>
    openRemoteScreenLogic({
      ...options,
      dispatcher,
      password,
      systemName: simulator.systemName,
      ...overrides,
    });
  const replaceLookup = ({
    host = remoteEndpoint.host,
    port = remoteEndpoint.port,
    licence = 1,
    portOpen = 1,
  }) => {
    const payload = new PayloadWriter()
      .writeUint8(1, licence)
      .writeString(host)
      .writeUint16(port)
      .writeUint8(portOpen, 0)
      .toBytes();
    replaceResponse(
      MESSAGE.lookup,
      replacePayload(() => payload),
    );
  };
  return { simulator, openRemote, replaceLookup };
}

it.each(['0042', '', 'abcdefghijklmnop'])('logs in with the password "%s"', async (password) => {
  const { simulator, openRemote } = createRemoteAdapter({ password });

  await runUntilSettled(openRemote());

  expect(simulator.log.logins).toMatchObject([{ path: 'remote', isAccepted: true }]);
});

it('closes the dispatcher connection', async () => {
  const { simulator, openRemote } = createRemoteAdapter();

  await runUntilSettled(openRemote());

  expect(simulator.network.openSocketCount).toBe(1);
});

it('looks the port up for each connection', async () => {
  const { simulator, openRemote } = createRemoteAdapter();
  await runUntilSettled(openRemote());
  simulator.settings.remoteEndpoint = { ...simulator.settings.remoteEndpoint, port: 31_000 };

  await runUntilSettled(openRemote());

  expect(simulator.network.connectionAttempts.at(-1)).toMatchObject({ serviceName: 'remote', port: 31_000 });
});

it.each([
  ['dispatcherTimeout', 'dispatcherUnreachable'],
  ['remoteNotConfigured', 'remoteNotConfigured'],
  ['resetAfterLookup', 'remoteUnreachable'],
  ['unplugged', 'remoteUnreachable'],
  ['passwordRejected', 'passwordRejected'],
] as const)('rejects the fault %s with %s', async (fault, code) => {
  const { simulator, openRemote } = createRemoteAdapter();
  simulator.setFault(fault);

  expect(await getErrorCode(openRemote())).toBe(code);
  expect(simulator.network.openSocketCount).toBe(0);
});

it.each([
  [{ host: '' }, 'remoteNotConfigured'],
  [{ host: '0.0.0.0' }, 'remoteNotConfigured'],
  [{ port: 0 }, 'remoteNotConfigured'],
  [{ host: 'adapter.test' }, 'dispatcherUnreachable'],
  [{ host: '0313.0.113.10' }, 'dispatcherUnreachable'],
])('makes no connection for the lookup result %j', async (values, code) => {
  const { simulator, openRemote, replaceLookup } = createRemoteAdapter();
  replaceLookup(values);

  expect(await getErrorCode(openRemote())).toBe(code);
  expect(simulator.network.connectionAttempts).toMatchObject([{ serviceName: 'dispatcher' }]);
});

describe.each([{ licence: 0 }, { portOpen: 0 }])('with the lookup flags %j', (flags) => {
  it('still attempts the connection', async () => {
    const { openRemote, replaceLookup } = createRemoteAdapter();
    replaceLookup(flags);

    expect(await getErrorCode(openRemote())).toBeNull();
  });

  it('reports a failed attempt as remoteNotConfigured', async () => {
    const { simulator, openRemote, replaceLookup } = createRemoteAdapter();
    replaceLookup(flags);
    simulator.setFault('resetAfterLookup');

    expect(await getErrorCode(openRemote())).toBe('remoteNotConfigured');
  });
});

it('does not connect to a host that isAddressAllowed refuses', async () => {
  const { simulator, openRemote } = createRemoteAdapter();

  expect(await getErrorCode(openRemote({ isAddressAllowed: () => false }))).toBe('remoteUnreachable');
  expect(simulator.network.connectionAttempts).toMatchObject([{ serviceName: 'dispatcher' }]);
});

it('allows a request more than the local timeout', async () => {
  const { simulator, openRemote } = createRemoteAdapter();
  const { client } = await runUntilSettled(openRemote());
  simulator.settings.roundTripMs = 5_000;

  expect(await getErrorCode(client.readSnapshot())).toBeNull();
});
