import { lightFormat } from 'date-fns/lightFormat';

import { AppError } from '../AppError';
import { ensureLocalFile } from '../attachmentFiles';
import { listAttachments, writeBackup } from './backupFile';

/**
 * Writes a backup to a temporary file, and downloads each attachment that this phone lacks.
 *
 * @param {object} options Those of writeBackup, with accountId in place of uri and readAttachment.
 * @returns A promise of the share adapter's description of the file, with its size and contents.
 */
export async function createBackupFile(services, { accountId, manifest, ...options }) {
  const { adapters } = services;
  const title = `Stayward ${lightFormat(manifest.createdAt, 'yyyy-MM-dd HHmmss')}.stayward`;
  const uri = adapters.files.createTemporaryUri(title);
  const readAttachment = (attachment) =>
    readContent(services, { accountId, attachment, signal: options.signal });

  await writeBackup(adapters, { ...options, uri, manifest, readAttachment }).catch((cause) => {
    if (cause instanceof AppError || options.signal?.aborted) throw cause;
    throw new AppError('backup_write_failed', `cannot write ${uri}: ${cause.message}`, { cause });
  });
  return {
    uri,
    title,
    mimeType: 'application/octet-stream',
    sizeBytes: await adapters.files.getSizeBytes(uri),
    attachmentCount: listAttachments(manifest).length,
  };
}

async function readContent(services, request) {
  const { id, fileName } = request.attachment;
  try {
    return await services.adapters.files.readBytes(await ensureLocalFile(services, request));
  } catch (cause) {
    const message = `cannot read attachment ${id}: ${cause.message}`;
    throw Object.assign(new AppError('backup_file_unavailable', message, { cause }), { fileName });
  }
}
