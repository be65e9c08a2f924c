import { openPath } from '@/services/connection/openPath';
import { listPaths } from '@/services/connection/selectPath';
import type { ServiceContext } from '@/services/ServiceContext';
import type { ControllerConfig } from '@/stores/configStore';
import { toControllerError, type ControllerErrorCode } from '@shared/controller/ControllerError';
import { openWithPortFallback } from '@shared/controller/openLocalAdapter';
import type { OpenedPath } from '@shared/controller/ReconnectingClient';
import type { AdapterInfo, ConnectionPath } from '@shared/domain/adapter';
import type { ControllerSnapshot } from '@shared/domain/controllerState';
import { getSystemName } from '@shared/domain/input/systemName';

/** The normalised content of the Connection setup form. */
export type ConnectionSettings = Pick<ControllerConfig, 'mode' | 'localHost' | 'localPort' | 'systemName'> & {
  password: string;
};

export interface PathSuccess {
  path: ConnectionPath;
  outcome: 'connected';
  adapter: AdapterInfo;
  snapshot: ControllerSnapshot;
  /** The tested settings, with the port and the system name of the adapter that answered. */
  settings: ConnectionSettings;
}

interface PathTest {
  path: ConnectionPath;
  settings: ConnectionSettings;
  /** The adapter that `path` must lead to, when one is known. */
  expectedAdapter: AdapterInfo | null;
}

export interface PathFailure extends PathTest {
  outcome: ControllerErrorCode | 'localNetworkDenied';
}

export type PathResult = PathSuccess | PathFailure;

export interface TestOptions {
  /** Any other adapter gives 'adapterMismatch' and receives no password. Null accepts any adapter. */
  expectedAdapter: AdapterInfo | null;
  /** Called after each path with the results so far. */
  onProgress(results: PathResult[]): void;
  signal: AbortSignal;
}

export function findSuccess(results: PathResult[]): PathSuccess | undefined {
  return results.find((result) => result.outcome === 'connected');
}

export function findFailure(results: PathResult[], path: ConnectionPath): PathFailure | undefined {
  return results.filter((result) => result.outcome !== 'connected').find((result) => result.path === path);
}

/** Tries the paths that `settings` enables, local first, and closes each connection again. Never rejects. */
export async function testConnection(
  context: ServiceContext,
  settings: ConnectionSettings,
  { expectedAdapter, onProgress, signal }: TestOptions,
): Promise<PathResult[]> {
  let results: PathResult[] = [];
  for (const path of listPaths({ ...settings, adapter: null })) {
    // Both paths must lead to the same adapter.
    const localSuccess = findSuccess(results);
    const test: PathTest = {
      path,
      settings: localSuccess?.settings ?? settings,
      expectedAdapter: localSuccess?.adapter ?? expectedAdapter,
    };
    if (signal.aborted || localSuccess?.settings.systemName === '') {
      break;
    }
    results = [...results, await testPath(context, test, signal)];
    onProgress(results);
  }
  return results;
}

async function testPath(context: ServiceContext, test: PathTest, signal: AbortSignal): Promise<PathResult> {
  const { path, settings, expectedAdapter } = test;
  // The first check shows the iOS prompt, which blocks local packets until the user answers.
  const isDenied = path === 'local' && (await context.platform.checkLocalNetworkPermission()) === 'denied';
  const adapter = expectedAdapter && { adapterId: expectedAdapter.adapterId, adapterType: null };
  const openPort = (localPort: number): Promise<OpenedPath> =>
    openPath(context, path, { ...settings, localPort, adapter, rejectedPaths: [] }, signal);
  try {
    // Only the local path gives 'adapterNotFound', so the remote one is tried once.
    const { client, snapshot, port } = await openWithPortFallback(settings.localPort, openPort);
    client.close();
    const { config: savedConfig } = context.stores.config.getState();
    const adaptedSettings = adaptRemoteFields({ ...settings, localPort: port }, client.adapter, savedConfig);
    return { path, outcome: 'connected', adapter: client.adapter, snapshot, settings: adaptedSettings };
  } catch (thrown) {
    const { code } = toControllerError(thrown, 'offline');
    return { ...test, outcome: code === 'adapterNotFound' && isDenied ? 'localNetworkDenied' : code };
  }
}

/** The remote fields must not outlive the adapter that they were saved for. */
function adaptRemoteFields(
  settings: ConnectionSettings,
  adapter: AdapterInfo,
  savedConfig: ControllerConfig | null,
): ConnectionSettings {
  if (!adapter.capabilities.hasRemoteAccess) {
    return { ...settings, systemName: '', password: '' };
  }
  const isNewAdapter = adapter.adapterId !== savedConfig?.adapter?.adapterId;
  const hasSavedName = settings.systemName !== '' && settings.systemName === savedConfig?.systemName;
  return isNewAdapter && hasSavedName ? { ...settings, systemName: getSystemName(adapter) } : settings;
}
