import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';

import { toSafeFileName } from '../domain/fileNames';

const TEMPORARY_DIRECTORY = 'temporary';
// Expo's modules leave copies of the user's files in these cache directories.
const MODULE_DIRECTORIES = [
  'DocumentPicker',
  'ImagePicker',
  'Print',
  'expo-sharing-tmp',
  'uploads',
];

const getAccountDirectory = (accountId) => new Directory(Paths.document, 'accounts', accountId);

/**
 * Files by URI. A URI is valid only until the app exits, because iOS moves the app's container on
 * an update. Each write creates the parent directories and replaces an existing file.
 *
 * @typedef {object} Transfer
 * @property {string} url
 * @property {Record<string, string>} headers
 * @property {(transferredBytes: number, totalBytes: number) => void} onProgress
 * @property {AbortSignal} signal
 */
export const files = {
  /** A durable location, which is kept until eraseAccountFiles. */
  getAccountFileUri: (accountId, fileName) =>
    new File(getAccountDirectory(accountId), fileName).uri,

  /** A new location that the system may purge. The share sheet shows fileName. */
  createTemporaryUri: (fileName) =>
    new File(Paths.cache, TEMPORARY_DIRECTORY, randomUUID(), toSafeFileName(fileName)).uri,

  async listAccountFileNames(accountId) {
    const directory = getAccountDirectory(accountId);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  eraseAccountFiles: async (accountId) => deleteEntry(getAccountDirectory(accountId)),

  async eraseTemporaryFiles() {
    for (const name of [TEMPORARY_DIRECTORY, ...MODULE_DIRECTORIES]) {
      deleteEntry(new Directory(Paths.cache, name));
    }
  },

  /** Resolves to null if the file does not exist. */
  async getSizeBytes(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  /** Resolves to the `source` of an Image. */
  loadImageSource: async (uri) => ({ uri }),

  readBytes: async (uri) => new File(uri).bytes(),

  /** @param {Uint8Array | string} content A string is written as UTF-8. */
  writeFile: async (uri, content) => createEmptyFile(uri).write(content),

  /** readBytes(length) resolves to fewer bytes only at the end of the file. */
  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return { readBytes: (length) => handle.readBytes(length), close: async () => handle.close() };
  },

  async openWriter(uri) {
    const handle = createEmptyFile(uri).open(FileMode.WriteOnly);
    return { writeBytes: (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },

  copyFile: async (sourceUri, targetUri) =>
    new File(sourceUri).copy(prepareTarget(targetUri), { overwrite: true }),

  moveFile: async (sourceUri, targetUri) =>
    new File(sourceUri).move(prepareTarget(targetUri), { overwrite: true }),

  /** Does nothing if the file does not exist. */
  deleteFile: async (uri) => deleteEntry(new File(uri)),

  /**
   * Posts the file as the multipart field `file`. Rejects only if no response arrives.
   *
   * @param {Transfer} transfer
   * @returns {Promise<{ status: number, body: string }>}
   */
  uploadFile: async (uri, { url, headers, onProgress, signal }) =>
    new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      // An iOS background session waits for a connection instead of failing.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
    }),

  /**
   * Rejects only if no complete response arrives, which may leave a partial file at uri.
   *
   * @param {Transfer} transfer
   * @returns {Promise<{ status: number }>}
   */
  async downloadFile(uri, { url, headers, onProgress, signal }) {
    try {
      await File.downloadFileAsync(url, prepareTarget(uri), {
        idempotent: true,
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten, totalBytes),
      });
      return { status: 200 };
    } catch (error) {
      // Both platforms report an HTTP error status only in the message.
      const [, status] = error.message.match(/response has status:? (\d{3})/) ?? [];
      if (!status) throw error;
      return { status: Number(status) };
    }
  },
};

function prepareTarget(uri) {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function createEmptyFile(uri) {
  const file = prepareTarget(uri);
  file.create({ overwrite: true });
  return file;
}

function deleteEntry(entry) {
  if (entry.exists) entry.delete();
}
