import { appState } from '@/platform/appState';
import { getDeviceLocale } from '@/platform/deviceLocale';
import type { Platform } from '@/services/Platform';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';
import { createBridgeClient } from '../simulator/bridge/createBridgeClient';
import { confirm } from './ConfirmDialog';
import { MemoryNotifier } from './MemoryNotifier';
import type { PreviewSettings } from './previewSettings';
import { createFakeKeychain } from './createFakeKeychain';
import { connectWatchConsole } from './watchConsole';
import { FakeWatchSession } from './watchSession';

/** An address on the simulator's network. */
const DEVICE_IP_ADDRESS = '192.168.1.23';

/** Sends requests for `serverUrl` to the real server, and all others to the simulator. */
function createHttp(serverUrl: string, simulatorAdapter: AxiosAdapter): AxiosInstance {
  const serverAdapter = axios.getAdapter('xhr');
  return axios.create({
    adapter: (request) =>
      (axios.getUri(request).startsWith(`${serverUrl}/`) ? serverAdapter : simulatorAdapter)(request),
  });
}

function createNotifier(permission: PreviewSettings['notifications']): MemoryNotifier {
  const notifier = new MemoryNotifier(() =>
    confirm({
      title: 'Allow Warmside to send notifications?',
      message: 'In the preview they appear in this page, while it stays open.',
      confirmLabel: 'Allow',
      cancelLabel: "Don't allow",
    }),
  );
  notifier.permission = permission === 'prompt' ? 'undetermined' : permission;
  return notifier;
}

function createWatchSession({ watch, simulatorUrl }: PreviewSettings): FakeWatchSession | null {
  if (watch === 'unsupported') {
    return null;
  }
  const session = new FakeWatchSession();
  session.pairing.setState({ isPaired: watch !== 'unpaired', isAppInstalled: watch === 'paired' });
  connectWatchConsole(session, simulatorUrl);
  return session;
}

/** The platform of the browser preview and Expo Go. Its sockets reach only the simulator. */
export function createPreviewPlatform(
  settings: PreviewSettings,
): Platform & { notifier: MemoryNotifier; watchSession: FakeWatchSession | null } {
  const { httpAdapter, ...bridge } = createBridgeClient(settings.simulatorUrl);
  return {
    ...bridge,
    http: createHttp(settings.serverUrl, httpAdapter),
    checkLocalNetworkPermission: async () => settings.localNetwork,
    storage: AsyncStorage,
    secureStorage: createFakeKeychain(AsyncStorage),
    network: {
      getType: async () => settings.network,
      getIpAddress: async () => DEVICE_IP_ADDRESS,
      subscribe: () => () => undefined,
    },
    appState,
    getDeviceLocale,
    // Unlike crypto.randomUUID, this also works on a page that dev:lan serves over plain HTTP.
    createUuid: () => `preview-${Date.now()}-${Math.random().toString(36).slice(2)}`,
    notifier: createNotifier(settings.notifications),
    watchSession: createWatchSession(settings),
    serverUrl: settings.serverUrl,
  };
}
