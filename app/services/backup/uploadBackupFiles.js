import { readBackup } from './backupFile';
import { uploadFile } from '../api/transfers';

/**
 * Uploads a backup's attachments, which changes none of the account's records.
 *
 * @param {import('./backupFile').FileOptions & { storedKeys: Set<string> }} options storedKeys
 *   holds the storageKey of each file that the account already has.
 * @returns A promise of the backup's records, with storage keys of this account.
 */
export async function uploadBackupFiles(services, { storedKeys, ...options }) {
  const uploadedKeys = new Map();

  async function onAttachment(attachment, content) {
    if (storedKeys.has(attachment.storageKey)) return;
    const { storageKey } = await uploadContent(services, content, options.signal);
    uploadedKeys.set(attachment, storageKey);
  }

  const { records } = await readBackup(services.adapters, { ...options, onAttachment });
  return records.map((record) =>
    uploadedKeys.has(record) ? { ...record, storageKey: uploadedKeys.get(record) } : record,
  );
}

async function uploadContent(services, content, signal) {
  const { files } = services.adapters;
  const fileUri = files.createTemporaryUri('upload');
  try {
    await files.writeFile(fileUri, content);
    return await uploadFile(services, {
      url: '/attachments',
      params: { restore: true },
      fileUri,
      signal,
    });
  } finally {
    await files.deleteFile(fileUri);
  }
}
