import type { ControllerErrorCode } from '@shared/controller/ControllerError';
import type { AdapterInfo } from '@shared/domain/adapter';
import { getSystemName, isForeignSystemName } from '@shared/domain/input/systemName';
import type { Translate } from './i18n';

interface AdviceContext {
  /** Empty when the remote path was not tried. */
  systemName: string;
  /** The adapter that the attempt had to reach, when one is known. */
  adapter: AdapterInfo | null;
}

/** Says what the owner can do about a failed connection attempt. Undefined when the message of `code` says it. */
export function getConnectionAdvice(
  code: ControllerErrorCode,
  { systemName, adapter }: AdviceContext,
  t: Translate,
): string | undefined {
  if (adapter && isForeignSystemName(systemName, adapter)) {
    const adapterName = getSystemName(adapter);
    return t(`setup:advice.${adapterName ? 'foreignSystemName' : 'noSystemName'}`, {
      systemName,
      adapterName,
    });
  }
  switch (code) {
    case 'remoteNotConfigured':
      // The dispatcher gives the same answer for a mistyped name and for an adapter that is offline.
      return t(`setup:advice.${adapter ? 'remoteNotConfigured' : 'unknownSystemName'}`, { systemName });
    case 'unsupportedSystem':
    case 'adapterNotFound':
    case 'adapterMismatch':
    case 'passwordMissing':
    case 'passwordRejected':
    case 'dispatcherUnreachable':
    case 'remoteUnreachable':
      return t(`setup:advice.${code}`);
    case 'timeout':
    case 'connectionClosed':
    case 'protocolError':
    case 'requestRefused':
      return t('setup:advice.other');
    default:
      return undefined;
  }
}
