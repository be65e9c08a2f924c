import { ControllerError } from '../ControllerError';
import type { NjspcState } from './responses';

const SUPPORTED_TYPES = ['easytouch', 'intellitouch'];
const UNIDENTIFIED_TYPES = ['unknown', 'none'];
const ID_PREFIX = 'njspc:';

/** The id of a host that was still loading when it was first reached. Any fingerprint may replace it. */
const PROVISIONAL_ADAPTER_ID = `${ID_PREFIX}loading`;

export function assertSupported({ controllerType = 'unknown' }: NjspcState): void {
  if (!SUPPORTED_TYPES.includes(controllerType) && !UNIDENTIFIED_TYPES.includes(controllerType)) {
    const hint =
      controllerType === 'nixie' ? '. njsPC also reports it when it hears no controller on RS-485' : '';
    throw new ControllerError(
      'unsupportedSystem',
      `controllerType ${controllerType} is not supported${hint}`,
    );
  }
}

/** On first detecting a controller, njsPC reports "ready" for a moment with no circuits. */
export function isLoaded(state: NjspcState): boolean {
  const { controllerType = 'unknown', status, circuits, temps } = state;
  const hasSettings = [state.mode, state.freeze, state.equipment].every((value) => value !== undefined);
  const hasValues = circuits.length > 0 && temps.bodies.length > 0 && ['F', 'C'].includes(temps.units ?? '');
  return SUPPORTED_TYPES.includes(controllerType) && status.name === 'ready' && hasSettings && hasValues;
}

/**
 * Returns the adapter id for `state`, or throws 'adapterMismatch'. njsPC reports no hardware address, so the id is
 * a fingerprint of the model and the circuit ids, which a rename does not change. While njsPC is loading, its
 * circuit list is incomplete and no command is possible, so the comparison waits for a loaded state.
 */
export function identifyAdapter(state: NjspcState, expectedAdapterId: string | null): string {
  const expectedId = expectedAdapterId ?? PROVISIONAL_ADAPTER_ID;
  const adapterId = isLoaded(state) ? getFingerprint(state) : expectedId;
  if (
    !expectedId.startsWith(ID_PREFIX) ||
    (expectedId !== PROVISIONAL_ADAPTER_ID && adapterId !== expectedId)
  ) {
    throw new ControllerError(
      'adapterMismatch',
      'The model or the circuit ids differ from expectedAdapterId',
    );
  }
  return adapterId;
}

function getFingerprint({ model = '', circuits, features }: NjspcState): string {
  const circuitIds = [...circuits, ...features].map(({ id }) => id).sort((first, second) => first - second);
  return `${ID_PREFIX}${model}:${circuitIds.join()}`;
}
