import {
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
  type KeyObject,
} from 'node:crypto';
import { CompactEncrypt, compactDecrypt } from 'jose';

const KEY_LENGTH_BYTES = 32;

/** Keys derived from TOKEN_SECRET, one for each use. */
export interface Secrets {
  signingKey: KeyObject;
  /** A keyed hash: a database dump alone is not enough to search the million sign-in codes. */
  hashValue(value: string): string;
  /** Encrypts and authenticates a JSON value. */
  encryptValue(value: unknown): Promise<string>;
  /** Rejects when `ciphertext` was not made by encryptValue with the same TOKEN_SECRET. */
  decryptValue<Value>(ciphertext: string): Promise<Value>;
}

export function createSecrets(tokenSecret: string): Secrets {
  const hashKey = deriveKey(tokenSecret, 'hash');
  const encryptionKey = deriveKey(tokenSecret, 'encryption');
  return {
    signingKey: deriveKey(tokenSecret, 'signing'),
    hashValue: value =>
      createHmac('sha256', hashKey).update(value).digest('base64url'),
    encryptValue: value =>
      new CompactEncrypt(Buffer.from(JSON.stringify(value)))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(encryptionKey),
    async decryptValue(ciphertext) {
      const { plaintext } = await compactDecrypt(ciphertext, encryptionKey, {
        keyManagementAlgorithms: ['dir'],
      });
      return JSON.parse(Buffer.from(plaintext).toString());
    },
  };
}

export function createRandomToken(): string {
  return randomBytes(KEY_LENGTH_BYTES).toString('base64url');
}

function deriveKey(tokenSecret: string, use: string): KeyObject {
  return createSecretKey(
    Buffer.from(hkdfSync('sha256', tokenSecret, '', use, KEY_LENGTH_BYTES)),
  );
}
