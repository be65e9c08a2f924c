import { network } from '@/platform/network';
import { setImmediate as flushPromises } from 'node:timers/promises';

const mockDevice = { type: 'WIFI', ipAddress: '', emit: (_state: { type: string }) => undefined };

jest.mock('expo-network', () => ({
  NetworkStateType: { WIFI: 'WIFI', ETHERNET: 'ETHERNET', CELLULAR: 'CELLULAR', NONE: 'NONE' },
  getNetworkStateAsync: async () => ({ type: mockDevice.type }),
  getIpAddressAsync: async () => mockDevice.ipAddress,
  addNetworkStateListener: (listener: typeof mockDevice.emit) => (mockDevice.emit = listener),
}));

async function reportNetwork(type: string, ipAddress: string) {
  Object.assign(mockDevice, { type, ipAddress });
  mockDevice.emit({ type });
  await flushPromises();
}

it.each([
  ['the same Wi-Fi', 'WIFI', '192.168.1.23', []],
  ['another Wi-Fi', 'WIFI', '10.0.0.8', [['lan']]],
  ['cellular', 'CELLULAR', '0.0.0.0', [['cellular']]],
  ['a VPN', 'VPN', '0.0.0.0', [['unknown']]],
])('calls the listener at most once for two reports of %s', async (_name, type, ipAddress, expectedCalls) => {
  await reportNetwork('WIFI', '192.168.1.23');
  const listener = jest.fn();
  network.subscribe(listener);
  await flushPromises();

  await reportNetwork(type, ipAddress);
  await reportNetwork(type, ipAddress);

  expect(listener.mock.calls).toEqual(expectedCalls);
});

it('reports no address for 0.0.0.0', async () => {
  mockDevice.ipAddress = '0.0.0.0';

  expect(await network.getIpAddress()).toBeNull();
});
