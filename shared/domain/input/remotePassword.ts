import type { ParseResult } from './parseResult';

/** The password's Latin-1 bytes are an AES key, which holds at most 32 bytes. */
export const MAX_REMOTE_PASSWORD_LENGTH = 32;

export type RemotePasswordErrorCode = 'passwordTooLong' | 'passwordCharacters';

/** Accepts the empty password and never trims. A letter followed by a combining accent becomes one character. */
export function parseRemotePassword(text: string): ParseResult<string, RemotePasswordErrorCode> {
  const password = text.normalize('NFC');
  if (password.length > MAX_REMOTE_PASSWORD_LENGTH) {
    return { isValid: false, error: 'passwordTooLong' };
  }
  if (/[\u0100-\uffff]/.test(password)) {
    return { isValid: false, error: 'passwordCharacters' };
  }
  return { isValid: true, value: password };
}
