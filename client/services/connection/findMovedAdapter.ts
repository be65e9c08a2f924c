import type { ServiceContext } from '@/services/ServiceContext';
import type { Endpoint } from '@shared/controller/transport';
import type { DiscoveredAdapter } from '@shared/domain/adapter';
import { discoverAdapters } from './discoverAdapters';
import { openPath, type PathSettings } from './openPath';

/**
 * Returns the address at which `pathSettings.adapter` answers now, or null. A candidate must present the saved adapter id
 * in its handshake, so another adapter receives no password.
 */
export async function findMovedAdapter(
  context: ServiceContext,
  pathSettings: PathSettings,
  signal: AbortSignal,
): Promise<Endpoint | null> {
  const discoveredAdapters: DiscoveredAdapter[] = [];
  await discoverAdapters(context.platform, (adapter) => discoveredAdapters.push(adapter), signal);
  const candidates = discoveredAdapters
    .filter(({ adapterType }) => adapterType === pathSettings.adapter?.adapterType)
    .filter(({ host, port }) => host !== pathSettings.localHost || port !== pathSettings.localPort);
  for (const { host, port } of candidates) {
    const candidateSettings = { ...pathSettings, localHost: host, localPort: port };
    const opened = await openPath(context, 'local', candidateSettings, signal).catch(() => null);
    if (opened) {
      opened.client.close();
      return { host, port };
    }
  }
  return null;
}
