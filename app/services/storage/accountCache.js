import { readValues, writeValues } from './splitValues';
import { createCipher, KEY_BYTES } from '../cipher';

/** Part of every storage key. A new format takes a new version and migrates the old keys. */
const SCHEMA_VERSION = 1;
const KEY_NAMESPACE = 'stayward';

const encoder = new TextEncoder();
const decoder = new TextDecoder();

const getKeyPrefix = (accountId) => `${KEY_NAMESPACE}/${accountId}/v${SCHEMA_VERSION}/`;
const getSecretName = (accountId) => `cacheKey.${accountId}`;

/** Opens an account's key-value cache, whose values are encrypted under a key in the secure store. */
export async function openAccountCache(adapters, accountId) {
  const { base64, crypto, storage } = adapters;
  const prefix = getKeyPrefix(accountId);
  const cipher = await createCipher(crypto, await loadOrCreateKey(adapters, accountId));

  async function encryptEntry([key, value]) {
    const encrypted = await cipher.encryptBytes(
      encoder.encode(JSON.stringify(value)),
      encoder.encode(key),
    );
    return [prefix + key, base64.fromByteArray(encrypted)];
  }

  async function decryptEntry([storageKey, storedValue]) {
    const key = storageKey.slice(prefix.length);
    const encrypted = base64.toByteArray(storedValue);
    const plaintext = await cipher.decryptBytes(encrypted, encoder.encode(key));
    return [key, JSON.parse(decoder.decode(plaintext))];
  }

  return {
    async readEntries() {
      const storageKeys = await listStorageKeys(storage, accountId);
      return Promise.all((await readValues(adapters, storageKeys)).map(decryptEntry));
    },
    async writeEntries(entries) {
      await writeValues(adapters, await Promise.all(entries.map(encryptEntry)));
    },
    async removeEntries(keys) {
      if (keys.length > 0) await storage.multiRemove(keys.map((key) => prefix + key));
    },
  };
}

export async function eraseAccountCache({ storage, secureStore }, accountId) {
  await secureStore.deleteItem(getSecretName(accountId));
  const storageKeys = await listStorageKeys(storage, accountId);
  if (storageKeys.length > 0) await storage.multiRemove(storageKeys);
}

export async function listCachedAccountIds({ storage }) {
  const accountIds = (await storage.getAllKeys())
    .map((key) => key.split('/'))
    .filter(([namespace]) => namespace === KEY_NAMESPACE)
    .map(([, accountId]) => accountId);
  return [...new Set(accountIds)];
}

async function listStorageKeys(storage, accountId) {
  const prefix = getKeyPrefix(accountId);
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function loadOrCreateKey(adapters, accountId) {
  const { base64, crypto, secureStore } = adapters;
  const storedKey = await secureStore.getItem(getSecretName(accountId));
  if (storedKey) return base64.toByteArray(storedKey);

  // Entries without their key, as after a move to a new phone, can never be read.
  await eraseAccountCache(adapters, accountId);
  const key = crypto.getRandomValues(new Uint8Array(KEY_BYTES));
  await secureStore.setItem(getSecretName(accountId), base64.fromByteArray(key));
  return key;
}
