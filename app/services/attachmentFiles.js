/** The content of attachments, on this phone and on the server. */

import { downloadFile, uploadFile } from './api/transfers';
import { AppError } from './AppError';
import { detectMimeType, FILE_HEADER_BYTES, FILE_TYPES } from '../domain/evidence/fileTypes';
import { splitFileName } from '../domain/fileNames';

export function getAttachmentUri(files, accountId, { id, mimeType }) {
  return files.getAccountFileUri(accountId, id + FILE_TYPES[mimeType].extensions[0]);
}

/** Resolves to { id, uri } for each attachment whose content is on this phone. */
export async function listLocalFiles(files, accountId) {
  return (await files.listAccountFileNames(accountId)).map((fileName) => ({
    id: splitFileName(fileName).baseName,
    uri: files.getAccountFileUri(accountId, fileName),
  }));
}

/** Resolves to null if the content is not of an accepted type. */
export async function readMimeType(files, uri) {
  const reader = await files.openReader(uri);
  try {
    return detectMimeType(await reader.readBytes(FILE_HEADER_BYTES));
  } finally {
    await reader.close();
  }
}

export async function uploadAttachment(services, { accountId, attachment, ...transfer }) {
  const { files } = services.adapters;
  const fileUri = getAttachmentUri(files, accountId, attachment);
  if ((await files.getSizeBytes(fileUri)) !== attachment.sizeBytes) {
    throw new AppError(
      'file_missing',
      `file of attachment ${attachment.id} is missing or truncated`,
    );
  }
  return uploadContent(services, { fileUri, ...transfer });
}

/**
 * @param {Omit<import('./api/transfers').TransferRequest, 'url'>} request
 * @returns {Promise<import('./api/schema').SchemaUpload>}
 */
export function uploadContent(services, request) {
  return uploadFile(services, {
    url: '/attachments',
    isExpectedResponse: ({ data }) => Boolean(data?.storageKey),
    ...request,
  });
}

/** Resolves to the URI of the attachment's content, which it downloads unless this phone has it. */
export async function ensureLocalFile(services, { accountId, attachment, ...transfer }) {
  const { files } = services.adapters;
  const { id, sizeBytes } = attachment;
  const fileUri = getAttachmentUri(files, accountId, attachment);
  if ((await files.getSizeBytes(fileUri)) !== sizeBytes) {
    await downloadFile(services, { url: `/attachments/${id}`, fileUri, sizeBytes, ...transfer });
  }
  return fileUri;
}
