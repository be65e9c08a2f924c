import { createHmac } from 'node:crypto';

/** Hashes values that are few enough to enumerate, such as codes and addresses. */
export type KeyedHash = (...parts: string[]) => string;

export function createKeyedHash(key: Buffer): KeyedHash {
  return (...parts) => createHmac('sha256', key).update(JSON.stringify(parts)).digest('base64url');
}
