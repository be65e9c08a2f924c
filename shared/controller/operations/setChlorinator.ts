import { findBody } from '../../domain/controllerState';
import {
  applyChlorinatorChange,
  hasAllSettings,
  isChlorinatorChangeApplied,
  validateChlorinatorChange,
  type ChlorinatorChange,
  type ChlorinatorSettings,
  type ReportedChlorinatorSettings,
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
  const readSettings = (): Promise<ReportedChlorinatorSettings> =>
    operation.read((reader) => reader.readChlorinatorSettings());
  let requestedSettings: ChlorinatorSettings;
  return {
    preflight: async () => {
      const settings = applyChlorinatorChange(await readSettings(), change);
      if (!hasAllSettings(settings)) {
        const message = `A setting that the write must preserve is unknown in ${JSON.stringify(settings)}`;
        throw new ControllerError('notReady', message);
      }
      requestedSettings = settings;
    },
    send: (writer) => writer.writeChlorinator(requestedSettings),
    isApplied: async () => {
      const settings = await readSettings();
      const hours = change.superChlorinationHours;
      return (
        isChlorinatorChangeApplied(change, settings) === true &&
        (!hours || settings.superChlorinationHours === hours)
      );
    },
  };
}
