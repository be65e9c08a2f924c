import { createHash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function createToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** A token has 256 random bits, so its hash needs no key, and it survives a change of HASH_KEY. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
