import { openPath, type PathSettings } from '@/services/connection/openPath';
import { listPaths } from '@/services/connection/selectPath';
import type { ServiceContext } from '@/services/ServiceContext';
import type { ControllerConfig } from '@/stores/configStore';
import { toControllerError, type ControllerErrorCode } from '@shared/controller/ControllerError';
import { openWithPortFallback } from '@shared/controller/openLocalAdapter';
import type { OpenedPath } from '@shared/controller/ReconnectingClient';
import type { AdapterInfo, ConnectionPath } from '@shared/domain/adapter';
import type { ControllerSnapshot } from '@shared/domain/controllerState';

/** The normalised content of the Connection setup form. */
export type ConnectionSettings = Pick<ControllerConfig, 'mode' | 'localHost' | 'localPort' | 'systemName'> & {
  password: string;
};

export interface PathSuccess {
  path: ConnectionPath;
  outcome: 'connected';
  adapter: AdapterInfo;
  snapshot: ControllerSnapshot;
  /** On the local path, the port that answered, which after a fallback is not the one given. */
  localPort: number | undefined;
}

export interface PathFailure {
  path: ConnectionPath;
  outcome: ControllerErrorCode | 'localNetworkDenied';
}

export type PathResult = PathSuccess | PathFailure;

export interface TestOptions {
  /** Any other adapter gives 'adapterMismatch' and receives no password. Null accepts any adapter. */
  expectedAdapterId: string | null;
  /** 'firstConnection' skips the remote path when the local one connects. */
  scope: 'allPaths' | 'firstConnection';
  /** Called after each path with the results so far. */
  onProgress(results: PathResult[]): void;
  signal: AbortSignal;
}

export function findSuccess(results: PathResult[]): PathSuccess | undefined {
  return results.find((result) => result.outcome === 'connected');
}

/** Tries the paths that `settings` enables, local first, and closes each connection again. Never rejects. */
export async function testConnection(
  context: ServiceContext,
  settings: ConnectionSettings,
  { expectedAdapterId, scope, onProgress, signal }: TestOptions,
): Promise<PathResult[]> {
  let results: PathResult[] = [];
  for (const path of listPaths({ ...settings, adapter: null })) {
    const localAdapter = findSuccess(results)?.adapter;
    const isUnneeded =
      localAdapter && (scope === 'firstConnection' || !localAdapter.capabilities.hasRemoteAccess);
    if (signal.aborted || isUnneeded) {
      break;
    }
    // Both paths must lead to the same adapter.
    const adapterId = localAdapter?.adapterId ?? expectedAdapterId;
    const pathSettings = {
      ...settings,
      adapter: adapterId === null ? null : { adapterId, adapterType: null },
    };
    const result = await (path === 'local'
      ? testLocalPath(context, pathSettings, signal)
      : toPathResult(path, openPath(context, path, pathSettings, signal)));
    results = [...results, result];
    onProgress(results);
  }
  return results;
}

async function testLocalPath(
  context: ServiceContext,
  pathSettings: PathSettings,
  signal: AbortSignal,
): Promise<PathResult> {
  // The first check shows the iOS prompt, which blocks local packets until the user answers.
  const permission = await context.platform.checkLocalNetworkPermission();
  const openPort = (localPort: number): Promise<OpenedPath> =>
    openPath(context, 'local', { ...pathSettings, localPort }, signal);
  const result = await toPathResult('local', openWithPortFallback(pathSettings.localPort, openPort));
  const isDenied = result.outcome === 'adapterNotFound' && permission === 'denied';
  return isDenied ? { path: 'local', outcome: 'localNetworkDenied' } : result;
}

async function toPathResult(
  path: ConnectionPath,
  attempt: Promise<OpenedPath & { port?: number }>,
): Promise<PathResult> {
  try {
    const { client, snapshot, port } = await attempt;
    client.close();
    return { path, outcome: 'connected', adapter: client.adapter, snapshot, localPort: port };
  } catch (thrown) {
    return { path, outcome: toControllerError(thrown, 'offline').code };
  }
}
