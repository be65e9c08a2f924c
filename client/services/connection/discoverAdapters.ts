import type { Platform } from '@/services/Platform';
import { discoverScreenLogicAdapters } from '@shared/controller/screenlogic/discovery';
import { addAbortListener } from '@shared/async/timeout';
import type { DiscoveredAdapter } from '@shared/domain/adapter';

/** Searches by UDP and DNS-SD for the duration of the UDP discovery. Calls `onFound` once for each address. */
export async function discoverAdapters(
  platform: Platform,
  onFound: (adapter: DiscoveredAdapter) => void,
  signal: AbortSignal,
): Promise<void> {
  const foundAddresses = new Set<string>();
  const reportOnce = (adapter: DiscoveredAdapter): void => {
    const address = `${adapter.host}:${adapter.port}`;
    if (!foundAddresses.has(address)) {
      foundAddresses.add(address);
      onFound(adapter);
    }
  };
  const search = new AbortController();
  const removeAbortListener = addAbortListener(signal, () => search.abort());
  try {
    platform.browseHttpAdapters(reportOnce, search.signal);
    await discoverScreenLogicAdapters({
      openUdpSocket: platform.openUdpSocket,
      deviceIpAddress: await platform.network.getIpAddress(),
      onFound: reportOnce,
      signal: search.signal,
    });
  } finally {
    removeAbortListener();
    search.abort();
  }
}
