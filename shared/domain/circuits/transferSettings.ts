import { z } from 'zod';
import { circuitSchema, type ControllerState } from '../controllerState';
import { splitWords } from './circuitName';
import { DEFAULT_CIRCUIT_SETTINGS, type CircuitSettings } from './circuitSettings';

/** What tells one pool from another, through either adapter type. */
export const installationSchema = z.object({
  /** Null when it was not recorded. */
  model: z.string().nullable().default(null),
  /** The address of an adapter without a permanent id, whose id changes with its circuits. Otherwise null. */
  host: z.string().nullable().default(null),
  circuits: z.array(circuitSchema.pick({ controllerId: true, controllerName: true })),
});
export type Installation = z.infer<typeof installationSchema>;
type Circuits = Installation['circuits'];

export function describeInstallation(
  { model, circuits }: ControllerState,
  host: string | null,
): Installation {
  return {
    model,
    host,
    circuits: circuits.map(({ controllerId, controllerName }) => ({ controllerId, controllerName })),
  };
}

/**
 * Returns the settings for `current` after a change of adapter: all of them, under the new circuit ids, when it is the
 * pool of `previous`, and otherwise none.
 */
export function transferSettings(
  settings: CircuitSettings,
  previous: Installation,
  current: Installation,
): CircuitSettings {
  const currentIds = matchCircuitIds(previous, current);
  if (!currentIds) {
    return DEFAULT_CIRCUIT_SETTINGS;
  }
  const renumber = (circuitIds: number[]): number[] => circuitIds.flatMap((id) => currentIds.get(id) ?? []);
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

/**
 * Maps the circuit ids of `previous` to those of `current`. Returns null for another pool: one with another model or
 * other circuit names, except that the same host may have gained or lost circuits.
 */
function matchCircuitIds(
  previous: Installation,
  current: Installation,
): Map<number, number | undefined> | null {
  const isSameModel =
    previous.model === null || getModelKey(previous.model) === getModelKey(current.model ?? '');
  const isSameHost = previous.host !== null && previous.host === current.host;
  const previousCircuits = sortCircuits(
    isSameHost ? listSharedCircuits(previous, current) : previous.circuits,
  );
  const currentCircuits = sortCircuits(isSameHost ? listSharedCircuits(current, previous) : current.circuits);
  if (!isSameModel || joinCircuitNames(previousCircuits) !== joinCircuitNames(currentCircuits)) {
    return null;
  }
  return new Map(
    previousCircuits.map(({ controllerId }, index) => [controllerId, currentCircuits[index]?.controllerId]),
  );
}

function listSharedCircuits({ circuits }: Installation, other: Installation): Circuits {
  return circuits.filter(({ controllerId }) =>
    other.circuits.some((circuit) => circuit.controllerId === controllerId),
  );
}

/** Keeps the family and the size, on which the adapter types agree: "EasyTouch1 8" is "EasyTouch 8", "i10+3D" is "i10D". */
function getModelKey(model: string): string {
  return model.replace(/^(\D+)\d? (\D*\d+).*$/, '$1 $2');
}

function joinCircuitNames(circuits: Circuits): string {
  return circuits.map(({ controllerName }) => splitWords(controllerName).join(' ')).join();
}

/** The adapter types number the circuits differently, but in the same order. */
function sortCircuits(circuits: Circuits): Circuits {
  return [...circuits].sort((first, second) => first.controllerId - second.controllerId);
}
