import { ControllerError } from '../ControllerError';
import type { NjspcState } from './responses';

const SUPPORTED_TYPES = ['easytouch', 'intellitouch'];
const UNIDENTIFIED_TYPES = ['unknown', 'none'];
const ID_PREFIX = 'njspc:';

/** The id of a host that was still loading when it was first reached. Any fingerprint may replace it. */
const PROVISIONAL_ADAPTER_ID = `${ID_PREFIX}loading`;

/**
 * njsPC falls back to Nixie whenever it starts without hearing the controller, so on a host that `wasSupported`
 * that is an outage and not another system.
 */
export function assertSupported(state: NjspcState, wasSupported: boolean): void {
  const { controllerType = 'unknown', appVersion } = state;
  if (isVersionTooOld(state)) {
    throw new ControllerError(
      'njspcTooOld',
      `njsPC ${appVersion} is too old; version 7.2 or later is needed`,
    );
  }
  if (controllerType === 'nixie') {
    const message = 'controllerType is nixie, which njsPC also reports when it hears no controller on RS-485';
    throw new ControllerError(wasSupported ? 'controllerSilent' : 'unsupportedSystem', message);
  }
  if (!SUPPORTED_TYPES.includes(controllerType) && !UNIDENTIFIED_TYPES.includes(controllerType)) {
    throw new ControllerError('unsupportedSystem', `controllerType ${controllerType} is not supported`);
  }
}

/** Before 7.2 njsPC has no `controllerType`, even once it has loaded the circuits. */
function isVersionTooOld({ appVersion = '', controllerType, status, circuits }: NjspcState): boolean {
  const [major = NaN, minor = NaN] = appVersion.split('.').map((part) => parseInt(part, 10));
  const lacksControllerType = controllerType === undefined && status.name === 'ready' && circuits.length > 0;
  return Number.isNaN(major) ? lacksControllerType : major < 7 || (major === 7 && minor < 2);
}

/** On first detecting a controller, njsPC reports "ready" for a moment with no circuits. */
export function isLoaded(state: NjspcState): boolean {
  const { controllerType = 'unknown', status, circuits, temps } = state;
  const hasSettings = [state.model, state.mode, state.freeze, state.equipment].every(
    (value) => value !== undefined,
  );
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
