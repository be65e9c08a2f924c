import { browseHttpAdapters, checkLocalNetworkPermission } from '@/platform/zeroconf';
import { EventEmitter } from 'eventemitter3';
import { AppState } from 'react-native';
import Zeroconf from 'react-native-zeroconf';

jest.mock('react-native', () => ({ AppState: {} }));
jest.mock('react-native-zeroconf', () => jest.fn());

function mockZeroconf() {
  const zeroconf = Object.assign(new EventEmitter(), {
    scan: jest.fn(),
    stop: jest.fn(),
    removeDeviceListeners: jest.fn(),
    checkLocalNetworkAccess: jest.fn(),
  });
  (Zeroconf as jest.Mock).mockReturnValue(zeroconf);
  return zeroconf;
}

it('reports only the services that have an IPv4 address', () => {
  const zeroconf = mockZeroconf();
  const onFound = jest.fn();
  browseHttpAdapters(onFound, new AbortController().signal);

  zeroconf.emit('resolved', { name: 'ipv6Only', ipv4: [], port: 4200 });
  zeroconf.emit('resolved', { name: 'pool', ipv4: ['192.0.2.60'], port: 4200 });

  expect(onFound.mock.calls).toEqual([
    [{ adapterType: 'njspc', host: '192.0.2.60', port: 4200, name: 'pool' }],
  ]);
});

it('stops the scan when the signal aborts', () => {
  const zeroconf = mockZeroconf();
  const abortController = new AbortController();
  browseHttpAdapters(jest.fn(), abortController.signal);

  abortController.abort();

  expect(zeroconf.stop).toHaveBeenCalled();
});

it('reports a denial while no prompt is open', async () => {
  mockZeroconf().checkLocalNetworkAccess.mockResolvedValue('denied');
  AppState.currentState = 'active';

  expect(await checkLocalNetworkPermission()).toBe('denied');
});

it('reports the answer to a prompt that outlasts the probe', async () => {
  const { checkLocalNetworkAccess } = mockZeroconf();
  checkLocalNetworkAccess.mockResolvedValue('denied');
  AppState.currentState = 'inactive';
  AppState.addEventListener = (_eventName, listener) => {
    checkLocalNetworkAccess.mockResolvedValue('granted');
    queueMicrotask(() => listener('active'));
    return { remove: jest.fn() };
  };

  expect(await checkLocalNetworkPermission()).toBe('granted');
});

it("reports a failed probe as 'unknown'", async () => {
  mockZeroconf().checkLocalNetworkAccess.mockRejectedValue(new Error('No service type'));
  AppState.currentState = 'active';

  expect(await checkLocalNetworkPermission()).toBe('unknown');
});

it('probes a service type that no search lists', async () => {
  const { scan, checkLocalNetworkAccess } = mockZeroconf();
  checkLocalNetworkAccess.mockResolvedValue('granted');
  AppState.currentState = 'active';

  browseHttpAdapters(jest.fn(), new AbortController().signal);
  await checkLocalNetworkPermission();

  expect(scan).toHaveBeenCalledWith({ type: 'poolcontroller' });
  expect(checkLocalNetworkAccess).toHaveBeenCalledWith({ type: 'warmside' });
});

it('does not probe in the background', async () => {
  const { checkLocalNetworkAccess } = mockZeroconf();
  AppState.currentState = 'background';

  expect(await checkLocalNetworkPermission()).toBe('unknown');
  expect(checkLocalNetworkAccess).not.toHaveBeenCalled();
});
