import axios from 'axios';

import { toSafeFileName } from '../../app/domain/fileNames';

/** Files in the origin private file system, which survives a reload. A URI is a path in it. */
export const files = {
  getAccountFileUri: (accountId, fileName) => `accounts/${accountId}/${fileName}`,
  createTemporaryUri: (fileName) => `temporary/${crypto.randomUUID()}/${toSafeFileName(fileName)}`,

  async listAccountFileNames(accountId) {
    const directory = await openDirectory(['accounts', accountId]);
    return Array.fromAsync(directory.keys());
  },

  eraseAccountFiles: (accountId) => deleteEntry(`accounts/${accountId}`),
  eraseTemporaryFiles: () => deleteEntry('temporary'),
  deleteFile: deleteEntry,

  getSizeBytes: (uri) => readFile(uri).then((file) => file.size, ignoreMissingEntry),
  loadImageSource: async (uri) => ({ uri: URL.createObjectURL(await readFile(uri)) }),
  readBytes: async (uri) => toBytes(await readFile(uri)),

  async writeFile(uri, content) {
    const writer = await files.openWriter(uri);
    await writer.writeBytes(content);
    await writer.close();
  },

  async openReader(uri) {
    const file = await readFile(uri);
    let offset = 0;
    return {
      readBytes(length) {
        offset += length;
        return toBytes(file.slice(offset - length, offset));
      },
      close: async () => {},
    };
  },

  async openWriter(uri) {
    const { directory, name } = await openParent(uri);
    const stream = await (await directory.getFileHandle(name, { create: true })).createWritable();
    return { writeBytes: (bytes) => stream.write(bytes), close: () => stream.close() };
  },

  copyFile: async (sourceUri, targetUri) => files.writeFile(targetUri, await readFile(sourceUri)),

  async moveFile(sourceUri, targetUri) {
    await files.copyFile(sourceUri, targetUri);
    await deleteEntry(sourceUri);
  },

  async uploadFile(uri, { url, headers, onProgress, signal }) {
    const form = new FormData();
    form.append('file', await readFile(uri));
    const { status, data } = await axios.post(url, form, {
      headers,
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ loaded, total }) => onProgress(loaded, total),
    });
    return { status, body: data };
  },

  async downloadFile(uri, { url, headers, onProgress, signal }) {
    const { status, data } = await axios.get(url, {
      headers,
      signal,
      responseType: 'arraybuffer',
      validateStatus: null,
      onDownloadProgress: ({ loaded, total }) => onProgress(loaded, total),
    });
    if (status === 200) await files.writeFile(uri, data);
    return { status };
  },
};

export async function readFile(uri) {
  const { directory, name } = await openParent(uri);
  return (await directory.getFileHandle(name)).getFile();
}

async function deleteEntry(uri) {
  const { directory, name } = await openParent(uri);
  await directory.removeEntry(name, { recursive: true }).catch(ignoreMissingEntry);
}

async function openParent(uri) {
  const segments = uri.split('/');
  return { directory: await openDirectory(segments.slice(0, -1)), name: segments.at(-1) };
}

async function openDirectory(segments) {
  let directory = await navigator.storage.getDirectory();
  for (const name of segments) {
    directory = await directory.getDirectoryHandle(name, { create: true });
  }
  return directory;
}

async function toBytes(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}

function ignoreMissingEntry(error) {
  if (error.name !== 'NotFoundError') throw error;
  return null;
}
