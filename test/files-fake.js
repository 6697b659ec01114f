import { randomUUID } from 'node:crypto';

import { toSafeFileName } from '../app/domain/fileNames';

/**
 * Creates the files, pickers and share adapters over one in-memory file system. Transfers go to
 * httpAdapter: a handler receives an upload as its body, and returns a download as a Buffer.
 */
export function createFileAdaptersFake(httpAdapter) {
  const files = createFilesFake(httpAdapter);
  return { files, pickers: createPickersFake(files), share: createShareFake(files) };
}

export function createFilesFake(httpAdapter) {
  /** @type {Map<string, Buffer>} */
  const contents = new Map();
  const listUris = (prefix) => [...contents.keys()].filter((uri) => uri.startsWith(prefix));
  const deleteDirectory = (prefix) => listUris(prefix).forEach((uri) => contents.delete(uri));

  function readContent(uri) {
    if (!contents.has(uri)) throw new Error(`no file exists at uri ${uri}`);
    return contents.get(uri);
  }

  async function sendRequest(method, url, data) {
    const { pathname, searchParams } = new URL(url, 'http://localhost');
    const config = { method, url: pathname, params: Object.fromEntries(searchParams), data };
    const response = await httpAdapter(config).catch(
      (error) => error.response ?? Promise.reject(error),
    );
    return { status: response.status, body: toJson(response.data) };
  }

  return {
    contents,
    getAccountFileUri: (accountId, fileName) => `accounts/${accountId}/${fileName}`,
    createTemporaryUri: (fileName) => `temporary/${randomUUID()}/${toSafeFileName(fileName)}`,
    listAccountFileNames: async (accountId) => listUris(`accounts/${accountId}/`).map(getFileName),
    eraseAccountFiles: async (accountId) => deleteDirectory(`accounts/${accountId}/`),
    eraseTemporaryFiles: async () => deleteDirectory('temporary/'),
    getSizeBytes: async (uri) => contents.get(uri)?.length ?? null,
    loadImageSource: async (uri) => ({ uri }),
    readBytes: async (uri) => new Uint8Array(readContent(uri)),
    writeFile: async (uri, content) => void contents.set(uri, Buffer.from(content)),
    copyFile: async (sourceUri, targetUri) => void contents.set(targetUri, readContent(sourceUri)),
    deleteFile: async (uri) => void contents.delete(uri),

    async moveFile(sourceUri, targetUri) {
      contents.set(targetUri, readContent(sourceUri)).delete(sourceUri);
    },

    async openReader(uri) {
      let remainder = readContent(uri);
      return {
        async readBytes(length) {
          const bytes = new Uint8Array(remainder.subarray(0, length));
          remainder = remainder.subarray(length);
          return bytes;
        },
        close: async () => {},
      };
    },

    async openWriter(uri) {
      const chunks = [];
      return {
        writeBytes: async (bytes) => void chunks.push(Buffer.from(bytes)),
        close: async () => void contents.set(uri, Buffer.concat(chunks)),
      };
    },

    async uploadFile(uri, { url, onProgress, signal }) {
      const content = readContent(uri);
      onProgress(content.length / 2, content.length);
      return rejectOnAbort(sendRequest('POST', url, content), signal);
    },

    async downloadFile(uri, { url, signal }) {
      const { status, body } = await rejectOnAbort(sendRequest('GET', url), signal);
      if (status === 200) contents.set(uri, Buffer.from(JSON.parse(body)));
      return { status };
    },
  };
}

function createPickersFake(files) {
  let selection = [];

  async function takeSelection() {
    const pickedFiles = selection.map(({ fileName, content }) => {
      const uri = files.createTemporaryUri(fileName ?? 'photo');
      files.contents.set(uri, Buffer.from(content));
      return { uri, fileName, sizeBytes: Buffer.byteLength(content) };
    });
    selection = [];
    return pickedFiles;
  }

  return {
    /** Sets the { fileName, content } files that the next picker returns. Without any, it cancels. */
    selectFiles(...selectedFiles) {
      selection = selectedFiles;
    },
    pickDocuments: jest.fn(takeSelection),
    pickPhotos: jest.fn(takeSelection),
    takePhoto: jest.fn(takeSelection),
    recoverPhotos: jest.fn(async () => []),
  };
}

function createShareFake(files) {
  const describeFile = ({ uri, mimeType }) => ({
    fileName: getFileName(uri),
    mimeType,
    content: files.contents.get(uri),
  });
  const sharedFiles = [];
  const previewedFiles = [];
  return {
    sharedFiles,
    previewedFiles,
    shareFile: jest.fn(async (file) => void sharedFiles.push(describeFile(file))),
    shareCalendarFile: jest.fn(async () => {}),
    previewFile: jest.fn(async (file) => void previewedFiles.push(describeFile(file))),
  };
}

const getFileName = (uri) => uri.split('/').at(-1);
const toJson = (data) => (typeof data === 'string' ? data : JSON.stringify(data));

function rejectOnAbort(promise, signal) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('signal was aborted')));
    promise.then(resolve, reject);
  });
}
