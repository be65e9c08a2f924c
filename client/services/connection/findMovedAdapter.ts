import type { ServiceContext } from '@/services/ServiceContext';
import { toControllerError } from '@shared/controller/ControllerError';
import { getFallbackPort, openLocalAdapter } from '@shared/controller/openLocalAdapter';
import type { Endpoint } from '@shared/controller/transport';
import type { DiscoveredAdapter } from '@shared/domain/adapter';
import { NJSPC_PORT, SCREENLOGIC_PORT } from '@shared/domain/input/address';
import { discoverAdapters } from './discoverAdapters';
import { openPath, type PathSettings } from './openPath';

const DEFAULT_PORTS = { screenlogic: SCREENLOGIC_PORT, njspc: NJSPC_PORT };

/**
 * Returns the address at which `pathSettings.adapter` answers now, or null. A candidate must present the saved adapter id
 * in its handshake, so another adapter receives no password.
 */
export async function findMovedAdapter(
  context: ServiceContext,
  pathSettings: PathSettings,
  { searchesNetwork, signal }: { searchesNetwork: boolean; signal: AbortSignal },
): Promise<Endpoint | null> {
  const discoveredEndpoints = searchesNetwork ? await discoverEndpoints(context, pathSettings, signal) : [];
  const candidates = [...listFallbackEndpoints(pathSettings), ...discoveredEndpoints];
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

/** True when an adapter of the other type answers at the saved host, which the saved type's driver cannot tell. */
export async function detectOtherAdapterType(
  { platform: { connectTcp, http } }: ServiceContext,
  { localHost, localPort, adapter }: PathSettings,
  signal: AbortSignal,
): Promise<boolean> {
  if (!adapter) {
    return false;
  }
  const otherDefaultPort = adapter.adapterType === 'njspc' ? SCREENLOGIC_PORT : NJSPC_PORT;
  const isCustomPort = getFallbackPort(localPort) === null;
  try {
    const { client } = await openLocalAdapter({
      connectTcp,
      http,
      endpoint: { host: localHost, port: isCustomPort ? localPort : otherDefaultPort },
      adapterType: null,
      expectedAdapterId: adapter.adapterId,
      password: '',
      signal,
    });
    client.close();
    return false;
  } catch (error) {
    return toControllerError(error, 'offline').code === 'adapterMismatch';
  }
}

/** Settings that were saved without a connection can hold the default port of the other adapter type. */
function listFallbackEndpoints({ localHost, localPort, adapter }: PathSettings): Endpoint[] {
  const port = getFallbackPort(localPort);
  const isPlausible = !adapter?.adapterType || port === DEFAULT_PORTS[adapter.adapterType];
  return port !== null && isPlausible ? [{ host: localHost, port }] : [];
}

async function discoverEndpoints(
  { platform }: ServiceContext,
  { localHost, localPort, adapter }: PathSettings,
  signal: AbortSignal,
): Promise<Endpoint[]> {
  const discoveredAdapters: DiscoveredAdapter[] = [];
  // A search that cannot open its socket has the same consequence as one that finds nothing.
  await discoverAdapters(platform, (found) => discoveredAdapters.push(found), signal).catch(() => undefined);
  return discoveredAdapters
    .filter(({ adapterType }) => adapterType === adapter?.adapterType)
    .filter(({ host, port }) => host !== localHost || port !== localPort);
}
