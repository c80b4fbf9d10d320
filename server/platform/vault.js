import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Everything that is derived from SECRET_KEY, with a separate key for each purpose. */
export function createVault(secretKey) {
  const keyFor = purpose =>
    createSecretKey(Buffer.from(hkdfSync('sha256', secretKey, 'telepsych', purpose, 32)));
  const sealingKey = keyFor('sealing');
  const fingerprintKey = keyFor('fingerprints');

  return {
    tokenKey: keyFor('tokens'),

    /** Encrypts text or bytes for storage, as nonce, tag and ciphertext. */
    seal(plain) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, sealingKey, nonce);
      const body = Buffer.concat([cipher.update(plain), cipher.final()]);
      return Buffer.concat([nonce, cipher.getAuthTag(), body]);
    },

    unseal(sealed) {
      const decipher = createDecipheriv(CIPHER, sealingKey, sealed.subarray(0, NONCE_BYTES), {
        authTagLength: TAG_BYTES,
      });
      decipher.setAuthTag(sealed.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
      return Buffer.concat([decipher.update(sealed.subarray(NONCE_BYTES + TAG_BYTES)), decipher.final()]);
    },

    /** A keyed hash, for secrets that are only ever compared. */
    fingerprint: text => createHmac('sha256', fingerprintKey).update(text).digest('base64url'),
  };
}
