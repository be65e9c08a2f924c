import { isForeignSystemName } from '@shared/domain/input/systemName';
import { findFailure, findSuccess, type PathFailure, type PathResult } from './testConnection';

/** The key of a question in the namespace 'setup'. */
export type SaveQuestion = 'adapterChange' | 'unreachable' | 'remoteUnchecked';
export type SaveAction = 'save' | 'refuse' | SaveQuestion;

const PERMANENT_OUTCOMES: PathFailure['outcome'][] = [
  'adapterMismatch',
  'passwordRejected',
  'unsupportedSystem',
  'njspcOnScreenLogic',
  'njspcTooOld',
];

/**
 * Decides what Save does after a test of the settings has given `results`.
 * `isAddressEdited` is true when the local address differs from the saved one.
 */
export function chooseSaveAction(results: PathResult[], isAddressEdited: boolean): SaveAction {
  switch (findSuccess(results)?.path) {
    case 'local':
      return chooseAfterLocalSuccess(findFailure(results, 'remote'));
    case 'remote': {
      // The system name still leads to the saved adapter, so a new address of another one would never be used.
      const hasOtherAdapter = findFailure(results, 'local')?.outcome === 'adapterMismatch';
      return isAddressEdited && hasOtherAdapter ? 'refuse' : 'save';
    }
    case undefined:
      return chooseWithoutConnection(results.filter((result) => result.outcome !== 'connected'));
  }
}

function chooseAfterLocalSuccess(remoteFailure: PathFailure | undefined): SaveAction {
  if (!remoteFailure || remoteFailure.outcome === 'passwordMissing') {
    return 'save';
  }
  return isPermanent(remoteFailure) ? 'refuse' : 'remoteUnchecked';
}

function chooseWithoutConnection(failures: PathFailure[]): SaveAction {
  if (failures.some(({ outcome }) => outcome === 'adapterMismatch')) {
    return 'adapterChange';
  }
  const needsPassword = failures.every(({ outcome }) => outcome === 'passwordMissing');
  return needsPassword || failures.some(isPermanent) ? 'refuse' : 'unreachable';
}

/** Unlike an unreachable adapter, such a failure does not resolve itself later. */
function isPermanent({ path, outcome, settings, expectedAdapter }: PathFailure): boolean {
  const hasForeignName = path === 'remote' && isForeignSystemName(settings.systemName, expectedAdapter);
  return hasForeignName || PERMANENT_OUTCOMES.includes(outcome);
}
