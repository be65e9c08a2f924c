import type { LocalNetworkPermission } from '@/services/Platform';
import { addAbortListener } from '@shared/async/timeout';
import type { DiscoveredAdapter } from '@shared/domain/adapter';
import { AppState } from 'react-native';
import Zeroconf from 'react-native-zeroconf';

/** app.config.ts declares the same type, as `_poolcontroller._tcp`, in NSBonjourServices. */
const SERVICE_TYPE = 'poolcontroller';

export function browseHttpAdapters(onFound: (adapter: DiscoveredAdapter) => void, signal: AbortSignal): void {
  // Each instance has its own scan, so stopping one does not end a concurrent search.
  const zeroconf = new Zeroconf();
  zeroconf.on('resolved', ({ name, ipv4: [host], port }) => {
    if (host) {
      onFound({ adapterType: 'njspc', host, port, name });
    }
  });
  zeroconf.scan({ type: SERVICE_TYPE });
  addAbortListener(signal, () => {
    zeroconf.stop();
    zeroconf.removeDeviceListeners();
  });
}

/** Shows the system prompt when the user has not answered it yet, and waits for the answer. */
export async function checkLocalNetworkPermission(): Promise<LocalNetworkPermission> {
  const permission = await probeLocalNetwork();
  // The probe gives up after 5 s, and then reports a prompt that is still open as a denial.
  const isPromptOpen = permission !== 'granted' && AppState.currentState === 'inactive';
  return isPromptOpen ? waitForAppStateChange().then(probeLocalNetwork) : permission;
}

function waitForAppStateChange(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', () => {
      subscription.remove();
      resolve();
    });
  });
}

function probeLocalNetwork(): Promise<LocalNetworkPermission> {
  const zeroconf = new Zeroconf();
  zeroconf.removeDeviceListeners();
  return zeroconf.checkLocalNetworkAccess({ type: SERVICE_TYPE }).catch(() => 'unknown');
}
