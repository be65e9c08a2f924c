export const CONTROLLER_ERROR_CODES = [
  // Opening a connection
  'adapterNotFound',
  'adapterMismatch',
  'passwordRejected',
  'passwordMissing',
  'remoteNotConfigured',
  'dispatcherUnreachable',
  'remoteUnreachable',
  'unsupportedSystem',
  'njspcOnScreenLogic',
  'njspcTooOld',
  // An open connection
  'offline',
  'timeout',
  'connectionClosed',
  'protocolError',
  'requestRefused',
  'notReady',
  'controllerSilent',
  'clockNotSet',
  'notSupportedByAdapter',
  // Commands
  'unknownCircuit',
  'unknownBody',
  'unsupportedHeatMode',
  'targetOutOfRange',
  'unitMismatch',
  'spaModeOn',
  'superseded',
  'cancelled',
  'expired',
  'notConfirmed',
  // Equipment
  'equipmentNotInstalled',
  'valueOutOfRange',
  'presetChanged',
  // Schedules
  'invalidSchedule',
  'scheduleSlotsFull',
  'circuitProgramsFull',
  'scheduleNotFound',
  'scheduleReadOnly',
  'scheduleChanged',
] as const;

export type ControllerErrorCode = (typeof CONTROLLER_ERROR_CODES)[number];

export const PASSWORD_ERROR_CODES: ControllerErrorCode[] = ['passwordRejected', 'passwordMissing'];

const AMBIGUOUS_WRITE_ERROR_CODES: ControllerErrorCode[] = ['timeout', 'connectionClosed', 'protocolError'];

/** `code` is for programs and translations; `message` names the values and never holds a secret. */
export class ControllerError extends Error {
  override readonly name = 'ControllerError';
  readonly code: ControllerErrorCode;

  constructor(code: ControllerErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

/** Returns `error` when it is a ControllerError, otherwise wraps it with `fallbackCode`. */
export function toControllerError(error: unknown, fallbackCode: ControllerErrorCode): ControllerError {
  if (error instanceof ControllerError) {
    return error;
  }
  return new ControllerError(fallbackCode, error instanceof Error ? error.message : String(error), {
    cause: error,
  });
}

/** True when the adapter may have received the write that failed with `error`, so only a later read can tell. */
export function isAmbiguousWriteError(error: unknown): boolean {
  return error instanceof ControllerError && AMBIGUOUS_WRITE_ERROR_CODES.includes(error.code);
}
