import { openLocalAdapter, openWithPortFallback } from '@shared/controller/openLocalAdapter';
import type { ConnectTcp } from '@shared/controller/transport';
import axios from 'axios';
import { createSimulator } from '../../../dev/simulator/createSimulator';
import { createLocalOptions, getErrorCode, openClient, runUntilSettled } from './driverHarness';

const connectToSilentPeer: ConnectTcp = async () => ({ write: jest.fn(), close: jest.fn() });

describe('detection', () => {
  it('opens a ScreenLogic adapter with one connection and no HTTP request', async () => {
    const simulator = createSimulator({ roundTripMs: 80 });
    const adapter = jest.fn();
    const http = axios.create({ adapter });

    const { client } = await openClient(
      createLocalOptions(simulator, 'screenlogic', { adapterType: null, http }),
    );

    expect(client.adapter.adapterType).toBe('screenlogic');
    expect(simulator.network.connectionAttempts).toHaveLength(1);
    expect(adapter).not.toHaveBeenCalled();
  });

  it('opens njsPC, and leaves no TCP socket open', async () => {
    const simulator = createSimulator();

    const { client } = await openClient(createLocalOptions(simulator, 'njspc', { adapterType: null }));

    expect(await runUntilSettled(client.readSnapshot())).toMatchObject({ status: 'ready' });
    expect([client.adapter.adapterType, simulator.network.openSocketCount]).toEqual(['njspc', 0]);
  });

  it('opens njsPC behind a server that ignores the preamble', async () => {
    const overrides = { adapterType: null, connectTcp: connectToSilentPeer };

    const { client } = await openClient(createLocalOptions(createSimulator(), 'njspc', overrides));

    expect(client.adapter.adapterType).toBe('njspc');
  });

  it('opens a ScreenLogic adapter that closes the first connection', async () => {
    const simulator = createSimulator();
    simulator.reboot(1);

    const { client } = await openClient(createLocalOptions(simulator, 'screenlogic', { adapterType: null }));

    expect(await runUntilSettled(client.readSnapshot())).toMatchObject({ status: 'ready' });
  });

  it.each([
    ['njspc', 'njspcRouterPage', 'adapterNotFound'],
    ['njspc', 'njspcInvalidJson', 'adapterNotFound'],
    ['njspc', 'njspcOversizedResponse', 'adapterNotFound'],
    ['njspc', 'njspcIntelliCenter', 'unsupportedSystem'],
    ['njspc', 'njspcNixie', 'unsupportedSystem'],
    ['screenlogic', 'localPasswordRequired', 'passwordRejected'],
  ] as const)('%s with the fault %s rejects with %s', async (adapterType, fault, code) => {
    const simulator = createSimulator();
    simulator.setFault(fault);

    const opening = openLocalAdapter(createLocalOptions(simulator, adapterType, { adapterType: null }));

    expect(await getErrorCode(opening)).toBe(code);
  });

  it('ends after one local timeout when neither protocol is answered', async () => {
    const simulator = createSimulator();
    simulator.setFault('timeout');
    const startedAt = Date.now();

    const opening = openLocalAdapter(createLocalOptions(simulator, 'screenlogic', { adapterType: null }));

    expect(await getErrorCode(opening)).toBe('adapterNotFound');
    expect([Date.now() - startedAt, simulator.network.openSocketCount]).toEqual([3_000, 0]);
  });
});

describe('openWithPortFallback', () => {
  function openNjspcHost(requestedPort: number) {
    const options = createLocalOptions(createSimulator(), 'njspc', { adapterType: null });
    return openWithPortFallback(requestedPort, (port) =>
      openLocalAdapter({ ...options, endpoint: { ...options.endpoint, port } }),
    );
  }

  it('tries 4200 when nothing is found on 80', async () => {
    expect(await runUntilSettled(openNjspcHost(80))).toMatchObject({ port: 4200 });
  });

  it('tries no other port after one that is not the default', async () => {
    expect(await getErrorCode(openNjspcHost(8080))).toBe('adapterNotFound');
  });
});
