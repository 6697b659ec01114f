import { formatISO } from 'date-fns/formatISO';

import { splitFileName } from '../fileNames';
import { formatFileSize } from '../fileSizes';
import { formatCount, formatDate } from '../format';
import { FILE_TYPES, findMimeTypeByExtension } from './fileTypes';

const MAX_ATTACHMENT_BYTES = 20 * 1024 ** 2;
export const MAX_ACCOUNT_BYTES = 2 * 1024 ** 3;
export const MAX_BASE_NAME_LENGTH = 200;

const TYPE_NAMES = 'PDF, JPG, PNG or HEIC';
export const ACCEPTED_FILES_TEXT = `${TYPE_NAMES}, up to ${formatFileSize(MAX_ATTACHMENT_BYTES)} each.`;

function sumSizeBytes(attachments) {
  return attachments.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

/**
 * Returns why a file cannot be attached, in the user's words, or null if it can.
 *
 * @param {{ fileName: string, sizeBytes: number, mimeType: string | null }} file
 * @param {object[]} attachments All of the account's.
 */
export function validateAttachment({ fileName, sizeBytes, mimeType }, attachments) {
  const sizeText = `This file is ${formatFileSize(sizeBytes)}.`;
  if (sizeBytes === 0) return 'This file is empty.';
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    return `${sizeText} The limit is ${formatFileSize(MAX_ATTACHMENT_BYTES)}.`;
  }
  if (!mimeType) return `${describeUnsupportedType(fileName)} Use a ${TYPE_NAMES} file.`;
  if (sumSizeBytes(attachments) + sizeBytes > MAX_ACCOUNT_BYTES) {
    return `${sizeText} It does not fit in your ${formatFileSize(MAX_ACCOUNT_BYTES)} of storage. Delete files that you no longer need.`;
  }
  return null;
}

function describeUnsupportedType(fileName) {
  const { extension } = splitFileName(fileName);
  const typeName = extension.slice(1).toUpperCase();
  if (!extension) return 'We cannot use this type of file.';
  return findMimeTypeByExtension(extension)
    ? `This file is damaged, or is not really a ${typeName}.`
    : `We cannot use ${typeName} files.`;
}

/** Returns name with an extension that matches mimeType, and a number if takenNames holds it. */
export function createAttachmentName(name, mimeType, takenNames = []) {
  const parts = splitFileName(name.trim());
  const namedType = findMimeTypeByExtension(parts.extension);
  const extension = namedType === mimeType ? parts.extension : FILE_TYPES[mimeType].extensions[0];
  const baseName = [...(namedType ? parts.baseName : name.trim())]
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('');

  let fileName = baseName + extension;
  for (let number = 2; takenNames.includes(fileName); number++) {
    fileName = `${baseName} (${number})${extension}`;
  }
  return fileName;
}

export function describeFile({ mimeType, sizeBytes, uploadedAt }) {
  const addedDate = formatISO(Date.parse(uploadedAt), { representation: 'date' });
  return [FILE_TYPES[mimeType].label, formatFileSize(sizeBytes), formatDate(addedDate)].join(' · ');
}

export function describeStorageUse(attachments) {
  const usedSize = formatFileSize(sumSizeBytes(attachments));
  return `${formatCount(attachments.length, 'file')} · ${usedSize} of ${formatFileSize(MAX_ACCOUNT_BYTES)} used`;
}
