import { appState } from '@/platform/appState';
import { getDeviceLocale } from '@/platform/deviceLocale';
import type { Platform } from '@/services/Platform';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios, { type AxiosAdapter } from 'axios';
import { createBridgeClient } from '../simulator/bridge/createBridgeClient';
import { confirm } from './ConfirmDialog';
import { MemoryNotifier } from './MemoryNotifier';
import { PreviewNetwork } from './PreviewNetwork';
import { restrictToNetwork } from './restrictToNetwork';
import type { PreviewSettings } from './previewSettings';
import { createFakeKeychain } from './createFakeKeychain';
import { connectWatchConsole } from './watchConsole';
import { FakeWatchSession } from './watchSession';

/** Sends requests for `serverUrl` to the real server, and all others to the simulator. */
function createHttpAdapter(serverUrl: string, simulatorAdapter: AxiosAdapter): AxiosAdapter {
  const serverAdapter = axios.getAdapter('xhr');
  return (request) =>
    (axios.getUri(request).startsWith(`${serverUrl}/`) ? serverAdapter : simulatorAdapter)(request);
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
): Platform & { network: PreviewNetwork; notifier: MemoryNotifier; watchSession: FakeWatchSession | null } {
  const network = new PreviewNetwork(settings.network);
  const bridge = createBridgeClient(settings.simulatorUrl);
  const { httpAdapter, ...sockets } = restrictToNetwork(
    { ...bridge, httpAdapter: createHttpAdapter(settings.serverUrl, bridge.httpAdapter) },
    network,
  );
  return {
    ...sockets,
    http: axios.create({ adapter: httpAdapter }),
    checkLocalNetworkPermission: async () => settings.localNetwork,
    storage: AsyncStorage,
    secureStorage: createFakeKeychain(AsyncStorage),
    network,
    appState,
    // A browser reports no currency.
    getDeviceLocale: () => ({ ...getDeviceLocale(), currencyCode: 'USD' }),
    // Unlike crypto.randomUUID, this also works on a page that dev:lan serves over plain HTTP.
    createUuid: () => `preview-${Date.now()}-${Math.random().toString(36).slice(2)}`,
    notifier: createNotifier(settings.notifications),
    watchSession: createWatchSession(settings),
    serverUrl: settings.serverUrl,
  };
}
