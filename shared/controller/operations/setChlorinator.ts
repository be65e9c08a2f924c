import { findBody } from '../../domain/controllerState';
import {
  applyChlorinatorChange,
  isChlorinatorChangeApplied,
  validateChlorinatorChange,
  type ChlorinatorChange,
  type ChlorinatorSettings,
} from '../../domain/equipment/chlorinator';
import { ControllerError } from '../ControllerError';
import type { OperationSteps } from './operationSteps';
import type { VerifiedOperation } from './VerifiedOperation';

/** The controller takes every setting in one write, so those that `change` lacks are read first and sent back. */
export function createChlorinatorSteps(
  change: ChlorinatorChange,
  operation: VerifiedOperation,
): OperationSteps {
  const violation = validateChlorinatorChange(change);
  if (violation) {
    throw new ControllerError('valueOutOfRange', violation);
  }
  if (change.spaOutputPercent !== undefined && !findBody(operation.connection.getReadyState(), 'spa')) {
    throw new ControllerError('unknownBody', 'body spa is not on this controller');
  }
  const readSettings = (): Promise<ChlorinatorSettings> =>
    operation.read((reader) => reader.readChlorinatorSettings());
  let requestedSettings: ChlorinatorSettings;
  return {
    preflight: async () => {
      requestedSettings = applyChlorinatorChange(await readSettings(), change);
    },
    send: (writer) => writer.writeChlorinator(requestedSettings),
    isApplied: async () => {
      const settings = await readSettings();
      const hours = change.superChlorinationHours;
      return (
        isChlorinatorChangeApplied(change, settings) && (!hours || settings.superChlorinationHours === hours)
      );
    },
  };
}
