import type { ControllerConfig } from '@/stores/configStore';
import {
  ControllerError,
  PASSWORD_ERROR_CODES,
  toControllerError,
  type ControllerErrorCode,
} from '@shared/controller/ControllerError';
import type { OpenedPath } from '@shared/controller/ReconnectingClient';
import { addAbortListener } from '@shared/async/timeout';
import type { ConnectionPath } from '@shared/domain/adapter';

type OpenPath = (path: ConnectionPath, signal: AbortSignal) => Promise<OpenedPath>;

/** Errors that only the user can resolve, most important first. */
const ACTIONABLE_ERROR_CODES: ControllerErrorCode[] = ['unsupportedSystem', ...PASSWORD_ERROR_CODES];

/** Lists the paths that `config` allows and has set up, local first. */
export function listPaths(
  config: Pick<ControllerConfig, 'mode' | 'localHost' | 'systemName' | 'adapter'>,
): ConnectionPath[] {
  const hasRemoteAccess = config.adapter?.capabilities.hasRemoteAccess ?? true;
  const paths: ConnectionPath[] = [];
  if (config.mode !== 'remote' && config.localHost !== '') {
    paths.push('local');
  }
  if (config.mode !== 'local' && config.systemName !== '' && hasRemoteAccess) {
    paths.push('remote');
  }
  return paths;
}

/** Tries each path after the previous one has failed. */
export async function openInOrder(
  paths: ConnectionPath[],
  openPath: OpenPath,
  signal: AbortSignal,
): Promise<OpenedPath> {
  const errors: ControllerError[] = [];
  for (const path of paths) {
    try {
      return await openPath(path, signal);
    } catch (thrown) {
      const error = toControllerError(thrown, 'offline');
      // Both paths lead to the same controller, so another path cannot make it supported.
      if (signal.aborted || error.code === 'unsupportedSystem') {
        throw error;
      }
      errors.push(error);
    }
  }
  throw selectError(errors);
}

/** Starts all paths at once and keeps the first that connects. */
export async function openConcurrently(
  paths: ConnectionPath[],
  openPath: OpenPath,
  signal: AbortSignal,
): Promise<OpenedPath> {
  const race = new AbortController();
  const removeAbortListener = addAbortListener(signal, () => race.abort());
  const attempts = paths.map((path) => openPath(path, race.signal));
  try {
    const firstOpened = await Promise.any(attempts);
    const closeIfSurplus = (opened: OpenedPath): void =>
      opened === firstOpened ? undefined : opened.client.close();
    attempts.forEach((attempt) => void attempt.then(closeIfSurplus, () => undefined));
    return firstOpened;
  } catch {
    // React Native's AggregateError lists the errors as they occurred, not in the order of `paths`.
    const errors = await Promise.all(attempts.map((attempt) => attempt.catch((error: unknown) => error)));
    throw selectError(errors.map((error) => toControllerError(error, 'offline')));
  } finally {
    removeAbortListener();
    race.abort();
  }
}

/** Away from home the local path always gives 'adapterNotFound', so any other error says more. */
function selectError(errors: ControllerError[]): ControllerError {
  const actionableErrors = ACTIONABLE_ERROR_CODES.flatMap((code) =>
    errors.filter((error) => error.code === code),
  );
  const specificErrors = errors.filter((error) => error.code !== 'adapterNotFound');
  const [error] = [...actionableErrors, ...specificErrors, ...errors];
  return error ?? new ControllerError('offline', 'The config enables no path');
}
