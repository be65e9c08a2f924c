import { ecb } from '@noble/ciphers/aes.js';
import { parseRemotePassword } from '../../domain/input/remotePassword';
import { ControllerError } from '../ControllerError';
import { encodeLatin1, padBytes } from './payloadEncoding';

const BLOCK_LENGTH = 16;
const AES_128_KEY_LENGTH = 16;
const AES_256_KEY_LENGTH = 32;

/**
 * Encrypts the first 16 characters of `challenge` with `password` as the AES key. The challenge is constant, so the
 * result is equivalent to the password and must never be logged.
 */
export function createPasswordBlock(password: string, challenge: string): Uint8Array {
  const parsed = parseRemotePassword(password);
  if (!parsed.isValid) {
    throw new ControllerError('passwordRejected', `password cannot be encoded: ${parsed.error}`);
  }
  const passwordBytes = encodeLatin1(parsed.value);
  if (passwordBytes.length === 0) {
    return new Uint8Array(BLOCK_LENGTH);
  }
  const keyLength = passwordBytes.length <= AES_128_KEY_LENGTH ? AES_128_KEY_LENGTH : AES_256_KEY_LENGTH;
  const plaintext = padBytes(encodeLatin1(challenge.slice(0, BLOCK_LENGTH)), BLOCK_LENGTH);
  return ecb(padBytes(passwordBytes, keyLength), { disablePadding: true }).encrypt(plaintext);
}
