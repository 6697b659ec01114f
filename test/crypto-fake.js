import {
  createCipheriv,
  createDecipheriv,
  pbkdf2Sync,
  randomFillSync,
  randomUUID,
} from 'node:crypto';

const TAG_BYTES = 16;

/**
 * Real AES-GCM and PBKDF2 behind the Web Crypto interface. Node's own `subtle` runs on a thread
 * pool, which a wait under fake timers would time out on.
 */
export const cryptoFake = {
  getRandomValues: randomFillSync,
  randomUUID,
  subtle: {
    importKey: async (format, keyBytes) => keyBytes,
    deriveBits: async ({ salt, iterations, hash }, key, bitCount) =>
      toArrayBuffer([pbkdf2Sync(key, salt, iterations, bitCount / 8, hash)]),
    async encrypt({ iv, additionalData }, key, plaintext) {
      const cipher = createCipheriv('aes-256-gcm', key, iv).setAAD(additionalData);
      return toArrayBuffer([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    },
    async decrypt({ iv, additionalData }, key, encrypted) {
      const decipher = createDecipheriv('aes-256-gcm', key, iv)
        .setAAD(additionalData)
        .setAuthTag(encrypted.subarray(-TAG_BYTES));
      return toArrayBuffer([decipher.update(encrypted.subarray(0, -TAG_BYTES)), decipher.final()]);
    },
  },
};

function toArrayBuffer(chunks) {
  return new Uint8Array(Buffer.concat(chunks)).buffer;
}
