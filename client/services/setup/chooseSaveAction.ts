import { findSuccess, type PathResult } from './testConnection';

export type SaveAction = 'save' | 'confirmAdapterChange' | 'confirmUnreachable' | 'refuse';

/** Decides what Save does after a test of the settings has given `results`. */
export function chooseSaveAction(results: PathResult[]): SaveAction {
  const outcomes = results.map((result) => result.outcome);
  if (findSuccess(results)) {
    return 'save';
  }
  if (outcomes.includes('adapterMismatch')) {
    return 'confirmAdapterChange';
  }
  // Unlike an unreachable adapter, neither of these resolves itself later.
  const isPermanentFailure =
    outcomes.includes('unsupportedSystem') || outcomes.every((outcome) => outcome === 'passwordRejected');
  return isPermanentFailure ? 'refuse' : 'confirmUnreachable';
}
