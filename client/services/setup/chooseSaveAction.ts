import { findSuccess, type PathResult } from './testConnection';

export type SaveAction = 'save' | 'confirmAdapterChange' | 'confirmUnreachable' | 'refuse';

/**
 * Decides what Save does after a test of the settings has given `results`.
 * `isAddressEdited` is true when the local address differs from the saved one.
 */
export function chooseSaveAction(results: PathResult[], isAddressEdited: boolean): SaveAction {
  const outcomes = results.map((result) => result.outcome);
  if (findSuccess(results)) {
    // The system name still leads to the saved adapter, so a new address of another one would never be used.
    return isAddressEdited && outcomes.includes('adapterMismatch') ? 'refuse' : 'save';
  }
  if (outcomes.includes('adapterMismatch')) {
    return 'confirmAdapterChange';
  }
  // Unlike an unreachable adapter, neither of these resolves itself later.
  const isPermanentFailure =
    outcomes.includes('unsupportedSystem') || outcomes.every((outcome) => outcome === 'passwordRejected');
  return isPermanentFailure ? 'refuse' : 'confirmUnreachable';
}
