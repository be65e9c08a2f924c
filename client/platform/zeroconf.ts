import type { LocalNetworkPermission } from '@/services/Platform';
import { addAbortListener } from '@shared/controller/timeout';
import type { DiscoveredAdapter } from '@shared/domain/adapter';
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

/** Shows the system prompt when the user has not answered it yet. */
export function checkLocalNetworkPermission(): Promise<LocalNetworkPermission> {
  const zeroconf = new Zeroconf();
  zeroconf.removeDeviceListeners();
  return zeroconf.checkLocalNetworkAccess({ type: SERVICE_TYPE }).catch(() => 'unknown');
}
