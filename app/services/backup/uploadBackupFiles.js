import { readBackup } from './backupFile';
import { uploadContent } from '../attachmentFiles';

/**
 * Uploads a backup's attachments, which changes none of the account's records. That includes those
 * that the account already has, because an upload repairs the server's copy.
 *
 * @param {import('./backupFile').FileOptions} options
 * @returns A promise of the backup's records, with storage keys of this account.
 */
export async function uploadBackupFiles(services, options) {
  const uploadedKeys = new Map();

  async function onAttachment(attachment, content) {
    const { storageKey } = await uploadFrame(services, content, options.signal);
    uploadedKeys.set(attachment, storageKey);
  }

  const { records } = await readBackup(services.adapters, { ...options, onAttachment });
  return records.map((record) =>
    uploadedKeys.has(record) ? { ...record, storageKey: uploadedKeys.get(record) } : record,
  );
}

async function uploadFrame(services, content, signal) {
  const { files } = services.adapters;
  const fileUri = files.createTemporaryUri('upload');
  try {
    await files.writeFile(fileUri, content);
    return await uploadContent(services, { params: { restore: true }, fileUri, signal });
  } finally {
    await files.deleteFile(fileUri);
  }
}
