import type { LocalNetworkPermission } from '@/services/Platform';
import { addAbortListener } from '@shared/async/timeout';
import type { DiscoveredAdapter } from '@shared/domain/adapter';
import { AppState } from 'react-native';
import Zeroconf from 'react-native-zeroconf';

// app.config.ts declares both types in NSBonjourServices.
const ADAPTER_SERVICE_TYPE = 'poolcontroller';
/** The permission probe publishes the phone under this type, so it must differ from the one that is browsed. */
const PROBE_SERVICE_TYPE = 'warmside';

export function browseHttpAdapters(onFound: (adapter: DiscoveredAdapter) => void, signal: AbortSignal): void {
  // Each instance has its own scan, so stopping one does not end a concurrent search.
  const zeroconf = new Zeroconf();
  zeroconf.on('resolved', ({ name, ipv4: [host], port }) => {
    if (host) {
      onFound({ adapterType: 'njspc', host, port, name });
    }
  });
  zeroconf.scan({ type: ADAPTER_SERVICE_TYPE });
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

async function probeLocalNetwork(): Promise<LocalNetworkPermission> {
  // In the background iOS shows no prompt, and denies an undecided permission.
  if (AppState.currentState === 'background') {
    return 'unknown';
  }
  const zeroconf = new Zeroconf();
  zeroconf.removeDeviceListeners();
  return zeroconf.checkLocalNetworkAccess({ type: PROBE_SERVICE_TYPE }).catch(() => 'unknown');
}
