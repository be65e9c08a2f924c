import { z } from 'zod';
import { circuitSchema, type ControllerState } from '../controllerState';
import { splitWords } from './circuitName';
import { DEFAULT_CIRCUIT_SETTINGS, type CircuitSettings } from './circuitSettings';

/** What tells one pool from another, through either adapter type. */
export const installationSchema = z.object({
  /** Null when it was not recorded. */
  model: z.string().nullable().default(null),
  circuits: z.array(circuitSchema.pick({ controllerId: true, controllerName: true })),
});
export type Installation = z.infer<typeof installationSchema>;

export function describeInstallation({ model, circuits }: ControllerState): Installation {
  return {
    model,
    circuits: circuits.map(({ controllerId, controllerName }) => ({ controllerId, controllerName })),
  };
}

/**
 * Returns the settings for `current` after a change of adapter: all of them, under the new circuit ids, when the model
 * and the list of circuit names are those of `previous`, and otherwise none.
 */
export function transferSettings(
  settings: CircuitSettings,
  previous: Installation,
  current: Installation,
): CircuitSettings {
  if (!isSameInstallation(previous, current)) {
    return DEFAULT_CIRCUIT_SETTINGS;
  }
  const previousIds = sortCircuits(previous).map(({ controllerId }) => controllerId);
  const currentIds = sortCircuits(current).map(({ controllerId }) => controllerId);
  const renumber = (circuitIds: number[]): number[] =>
    circuitIds.flatMap((id) => currentIds[previousIds.indexOf(id)] ?? []);
  const controlEntries = Object.entries(settings.controls)
    .map(([controlId, setting]) => [renumber(controlId.split('+').map(Number)).join('+'), setting] as const)
    .filter(([controlId]) => controlId !== '');
  return {
    ...settings,
    controls: Object.fromEntries(controlEntries),
    spaJetsCircuitIds: settings.spaJetsCircuitIds && renumber(settings.spaJetsCircuitIds),
    poolLightsCircuitIds: settings.poolLightsCircuitIds && renumber(settings.poolLightsCircuitIds),
  };
}

function isSameInstallation(previous: Installation, current: Installation): boolean {
  const isSameModel =
    previous.model === null || getModelKey(previous.model) === getModelKey(current.model ?? '');
  return isSameModel && joinCircuitNames(previous) === joinCircuitNames(current);
}

/** Keeps the family and the size, on which the adapter types agree: "EasyTouch1 8" is "EasyTouch 8", "i10+3D" is "i10D". */
function getModelKey(model: string): string {
  return model.replace(/^(\D+)\d? (\D*\d+).*$/, '$1 $2');
}

function joinCircuitNames(installation: Installation): string {
  return sortCircuits(installation)
    .map(({ controllerName }) => splitWords(controllerName).join(' '))
    .join();
}

/** The adapter types number the circuits differently, but in the same order. */
function sortCircuits({ circuits }: Installation): Installation['circuits'] {
  return [...circuits].sort((first, second) => first.controllerId - second.controllerId);
}
