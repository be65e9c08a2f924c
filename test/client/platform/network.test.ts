import { network } from '@/platform/network';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { Platform } from 'react-native';

const mockDevice = { type: 'WIFI', ipAddresses: [''], emit: (_state: { type: string }) => undefined };

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo', () => ({
  requireNativeModule: () => ({ listAddresses: async () => mockDevice.ipAddresses }),
}));
jest.mock('expo-network', () => ({
  NetworkStateType: { WIFI: 'WIFI', ETHERNET: 'ETHERNET', CELLULAR: 'CELLULAR', NONE: 'NONE' },
  getNetworkStateAsync: async () => ({ type: mockDevice.type }),
  getIpAddressAsync: async () => mockDevice.ipAddresses.at(-1),
  addNetworkStateListener: (listener: typeof mockDevice.emit) => (mockDevice.emit = listener),
}));

async function reportNetwork(type: string, ipAddress: string) {
  Object.assign(mockDevice, { type, ipAddresses: [ipAddress] });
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

it.each([
  ['ios', ['192.168.1.23', '169.254.9.200'], '192.168.1.23'],
  ['ios', ['169.254.9.200', '10.1.120.4'], '10.1.120.4'],
  ['ios', ['169.254.9.200'], null],
  ['ios', [], null],
  ['android', ['192.168.1.23'], '192.168.1.23'],
  ['android', ['0.0.0.0'], null],
] as const)('on %s with the addresses %j reports %s', async (os, ipAddresses, expectedAddress) => {
  Platform.OS = os;
  mockDevice.ipAddresses = [...ipAddresses];

  expect(await network.getIpAddress()).toBe(expectedAddress);
});
