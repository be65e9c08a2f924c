import { connectionModeSchema } from '@/stores/configStore';
import {
  parseAddress,
  parsePort,
  SCREENLOGIC_PORT,
  type AddressErrorCode,
} from '@shared/domain/input/address';
import type { ParseResult } from '@shared/domain/input/parseResult';
import { parseRemotePassword, type RemotePasswordErrorCode } from '@shared/domain/input/remotePassword';
import { parseSystemName, type SystemNameErrorCode } from '@shared/domain/input/systemName';
import { z } from 'zod';
import type { ConnectionSettings } from './testConnection';

const formValuesSchema = z.object({
  mode: connectionModeSchema,
  localHost: z.string(),
  localPort: z.string(),
  systemName: z.string(),
  password: z.string(),
});
export type ConnectionFormValues = z.infer<typeof formValuesSchema>;
export type TextFieldName = Exclude<keyof ConnectionFormValues, 'mode'>;

/** The `message` of every issue of `connectionFormSchema`. */
export type FieldErrorCode = AddressErrorCode | SystemNameErrorCode | RemotePasswordErrorCode | 'pathMissing';

export const DEFAULT_SETTINGS: ConnectionSettings = {
  mode: 'auto',
  localHost: '',
  localPort: SCREENLOGIC_PORT,
  systemName: '',
  password: '',
};

export function toFormValues(settings: ConnectionSettings): ConnectionFormValues {
  const { mode, localHost, localPort, systemName, password } = settings;
  return { mode, localHost, localPort: String(localPort), systemName, password };
}

/**
 * Automatic mode needs either path. The fields of a path that the mode hides report no error: a valid value is kept
 * for a later change of mode, and an invalid one is dropped.
 */
export const connectionFormSchema = formValuesSchema.transform((values, context): ConnectionSettings => {
  const { mode } = values;
  const hasAddress = values.localHost.trim() !== '';
  const hasSystemName = values.systemName.trim() !== '';
  const usesLocalPath = mode === 'local' || (mode === 'auto' && hasAddress);
  const usesRemotePath = mode === 'remote' || (mode === 'auto' && hasSystemName);
  const reportError = (name: TextFieldName, code: FieldErrorCode): void =>
    context.addIssue({ code: 'custom', path: [name], message: code });
  const readField = <Value>(
    name: TextFieldName,
    result: ParseResult<Value, FieldErrorCode>,
    isUsed: boolean,
  ): Value | null => {
    if (!result.isValid && isUsed) {
      reportError(name, result.error);
    }
    return result.isValid ? result.value : null;
  };

  if (!usesLocalPath && !usesRemotePath) {
    reportError('localHost', 'pathMissing');
  }
  const address = readField('localHost', parseAddress(values.localHost), usesLocalPath);
  const usesPortField = usesLocalPath && values.localPort.trim() !== '' && !address?.port;
  const port = readField('localPort', parsePort(values.localPort), usesPortField);
  return {
    mode,
    localHost: address?.host ?? '',
    localPort: address?.port ?? port ?? SCREENLOGIC_PORT,
    systemName: readField('systemName', parseSystemName(values.systemName), usesRemotePath) ?? '',
    password: readField('password', parseRemotePassword(values.password), true) ?? '',
  };
});
