import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Config } from '../config';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** AES-256-GCM with a key ring. An envelope is `keyId.base64url(nonce, tag, ciphertext)`. */
export class Cipher {
  /** Every envelope under the current key starts with this text. */
  readonly currentPrefix: string;

  constructor(private readonly keys: Config['ENCRYPTION_KEYS']) {
    this.currentPrefix = `${keys[0].keyId}.`;
  }

  /** The envelope decrypts only with the same `associatedData`. */
  encrypt(plaintext: string, associatedData: string): string {
    const nonce = randomBytes(NONCE_BYTE_COUNT);
    const cipher = createCipheriv(ALGORITHM, this.keys[0].key, nonce).setAAD(Buffer.from(associatedData));
    const ciphertext = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]);
    return this.currentPrefix + Buffer.concat([nonce, cipher.getAuthTag(), ciphertext]).toString('base64url');
  }

  decrypt(envelope: string, associatedData: string): string {
    const [keyId, payload = ''] = envelope.split('.');
    const key = this.keys.find((candidate) => candidate.keyId === keyId)?.key;
    if (!key) {
      throw new Error(`keyId ${keyId} is not in ENCRYPTION_KEYS`);
    }
    const bytes = Buffer.from(payload, 'base64url');
    const tagEnd = NONCE_BYTE_COUNT + TAG_BYTE_COUNT;
    const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, NONCE_BYTE_COUNT), {
      authTagLength: TAG_BYTE_COUNT,
    });
    decipher.setAAD(Buffer.from(associatedData)).setAuthTag(bytes.subarray(NONCE_BYTE_COUNT, tagEnd));
    return Buffer.concat([decipher.update(bytes.subarray(tagEnd)), decipher.final()]).toString('utf8');
  }
}
