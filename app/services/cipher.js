export const KEY_BYTES = 32;
const NONCE_BYTES = 12;

/**
 * Creates an AES-256-GCM cipher. Its output is a fresh nonce, the ciphertext and the tag.
 *
 * @param {Crypto} crypto The adapter with the Web Crypto interface.
 * @param {Uint8Array} keyBytes
 */
export async function createCipher(crypto, keyBytes) {
  const key = await crypto.subtle.importKey('raw', keyBytes, { name: 'AES-GCM' }, false, [
    'encrypt',
    'decrypt',
  ]);

  return {
    async encryptBytes(plaintext, additionalData) {
      const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
      const ciphertext = await crypto.subtle.encrypt(
        { name: 'AES-GCM', iv, additionalData },
        key,
        plaintext,
      );
      const encrypted = new Uint8Array(NONCE_BYTES + ciphertext.byteLength);
      encrypted.set(iv);
      encrypted.set(new Uint8Array(ciphertext), NONCE_BYTES);
      return encrypted;
    },

    async decryptBytes(encrypted, additionalData) {
      const algorithm = { name: 'AES-GCM', iv: encrypted.slice(0, NONCE_BYTES), additionalData };
      return new Uint8Array(
        await crypto.subtle.decrypt(algorithm, key, encrypted.slice(NONCE_BYTES)),
      );
    },
  };
}
