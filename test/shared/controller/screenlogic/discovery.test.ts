import { discoverScreenLogicAdapters } from '@shared/controller/screenlogic/discovery';
import type { OpenUdpSocket } from '@shared/controller/transport';
import type { DiscoveredAdapter } from '@shared/domain/adapter';
import { createSimulator } from '../../../../dev/simulator/createSimulator';
import { runUntilSettled } from '../driverHarness';

const SIMULATED_ADAPTER = {
  adapterType: 'screenlogic',
  host: '192.168.1.50',
  port: 80,
  name: 'Pentair: 01-23-45',
};

function startDiscovery(openUdpSocket: OpenUdpSocket, deviceIpAddress: string | null = '192.168.1.23') {
  const adapters: DiscoveredAdapter[] = [];
  const abortController = new AbortController();
  const discovery = discoverScreenLogicAdapters({
    openUdpSocket,
    deviceIpAddress,
    onFound: (adapter) => adapters.push(adapter),
    signal: abortController.signal,
  });
  return { abortController, waitForAdapters: () => runUntilSettled(discovery).then(() => adapters) };
}

async function listProbedHosts(deviceIpAddress: string | null) {
  const hosts: string[] = [];
  const openUdpSocket: OpenUdpSocket = async () => ({
    send: (_, { host }) => hosts.push(host),
    close: jest.fn(),
  });
  await startDiscovery(openUdpSocket, deviceIpAddress).waitForAdapters();
  return hosts;
}

it("lists one adapter among repeated replies, another product's reply and a truncated datagram", async () => {
  const simulator = createSimulator();
  const { waitForAdapters } = startDiscovery(simulator.openUdpSocket);

  simulator.network.injectDatagram(Buffer.from('HTTP/1.1 200 OK\r\nST: upnp:rootdevice'), '192.168.1.2');
  simulator.network.injectDatagram(Uint8Array.of(2, 0, 0, 0, 192, 168), '192.168.1.3');

  expect(await waitForAdapters()).toEqual([SIMULATED_ADAPTER]);
});

it('takes the source address of a reply without a name', async () => {
  const simulator = createSimulator();
  simulator.setFault('unplugged');
  const { waitForAdapters } = startDiscovery(simulator.openUdpSocket);

  simulator.network.injectDatagram(Uint8Array.of(2, 0, 0, 0, 10, 0, 0, 9, 80, 0, 2, 12), '192.168.1.7');

  expect(await waitForAdapters()).toEqual([{ ...SIMULATED_ADAPTER, host: '192.168.1.7', name: null }]);
});

it('ends after 3 s without replies, and closes its socket', async () => {
  const simulator = createSimulator();
  simulator.setFault('unplugged');
  const startedAt = Date.now();

  expect(await startDiscovery(simulator.openUdpSocket).waitForAdapters()).toEqual([]);
  expect([Date.now() - startedAt, simulator.network.openSocketCount]).toEqual([3_000, 0]);
});

it('sends nothing after an abort', async () => {
  const socket = { send: jest.fn(), close: jest.fn() };
  const { abortController } = startDiscovery(async () => socket);

  abortController.abort();
  await jest.advanceTimersByTimeAsync(2_000);

  expect([socket.send.mock.calls.length, socket.close.mock.calls.length]).toEqual([0, 1]);
});

it("probes the broadcast address and the other hosts of the device's /24 three times", async () => {
  const hosts = await listProbedHosts('10.0.4.23');

  expect(hosts).toHaveLength(3 * (1 + 253));
  expect(hosts).toEqual(expect.arrayContaining(['255.255.255.255', '10.0.4.1', '10.0.4.254']));
  expect(hosts).not.toContain('10.0.4.23');
});

it.each([null, '203.0.113.5', '0.0.0.0'])(
  'only broadcasts when the device address is %s',
  async (address) => {
    expect(new Set(await listProbedHosts(address))).toEqual(new Set(['255.255.255.255']));
  },
);
