import type { ServiceContext } from '@/services/ServiceContext';
import type { ControllerConfig } from '@/stores/configStore';
import { addLogEntry, type AttemptLogEntry } from '@/stores/connectionLogStore';
import type { OpenedClient } from '@shared/controller/ControllerClient';
import { ControllerError, toControllerError } from '@shared/controller/ControllerError';
import { openLocalAdapter } from '@shared/controller/openLocalAdapter';
import type { OpenedPath } from '@shared/controller/ReconnectingClient';
import { openRemoteScreenLogic } from '@shared/controller/screenlogic/openScreenLogic';
import type { AdapterType, ConnectionPath } from '@shared/domain/adapter';

export interface PathSettings extends Pick<ControllerConfig, 'localHost' | 'localPort' | 'systemName'> {
  password: string;
  /** These paths do not receive `password`. They are still tried, so that a failure has its present cause. */
  rejectedPaths: ConnectionPath[];
  /** Null accepts any adapter. A null `adapterType` is detected. */
  adapter: { adapterType: AdapterType | null; adapterId: string } | null;
}

/** Makes one attempt on `path`, and records it in the connection log unless `signal` aborts it. */
export async function openPath(
  context: ServiceContext,
  path: ConnectionPath,
  pathSettings: PathSettings,
  signal: AbortSignal,
): Promise<OpenedPath> {
  const startedAt = Date.now();
  const logResult = (result: AttemptLogEntry['result']): void => {
    if (!signal.aborted) {
      addLogEntry(context.stores.connectionLog, {
        startedAt,
        path,
        durationMs: Date.now() - startedAt,
        result,
      });
    }
  };
  try {
    const opened = await openClient(context, path, pathSettings, signal);
    logResult('connected');
    return { ...opened, path };
  } catch (thrown) {
    const error = toPathError(thrown, pathSettings);
    logResult(error.code);
    throw error;
  }
}

function toPathError(thrown: unknown, { password }: PathSettings): ControllerError {
  const error = toControllerError(thrown, 'offline');
  return error.code === 'passwordRejected' && password === ''
    ? new ControllerError('passwordMissing', 'The adapter requires a password, and password is empty')
    : error;
}

function openClient(
  { platform: { connectTcp, dispatcher, http } }: ServiceContext,
  path: ConnectionPath,
  { localHost, localPort, systemName, password, rejectedPaths, adapter }: PathSettings,
  signal: AbortSignal,
): Promise<OpenedClient> {
  const options = { connectTcp, expectedAdapterId: adapter?.adapterId ?? null, signal };
  const isRejected = rejectedPaths.includes(path);
  if (path === 'remote') {
    return openRemoteScreenLogic({
      ...options,
      dispatcher,
      systemName,
      password: isRejected ? null : password,
    });
  }
  return openLocalAdapter({
    ...options,
    http,
    endpoint: { host: localHost, port: localPort },
    adapterType: adapter?.adapterType ?? null,
    // On its own subnet an adapter accepts a login without a password.
    password: isRejected ? '' : password,
  });
}
