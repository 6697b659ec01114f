import { randomUUID } from 'node:crypto';

import { createEnvironment } from '../../../../test/environment';
import { createApiClient } from '../client';
import { downloadFile, uploadFile } from '../transfers';

const REQUEST = { url: `/attachments/${randomUUID()}`, fileUri: 'accounts/1/file', sizeBytes: 4 };

let server, adapters, services;

/** Starts an upload that never ends by itself. transfer is what the files adapter received. */
async function startUpload(options) {
  const upload = { error: null };
  adapters.files.uploadFile = (uri, transfer) =>
    new Promise((resolve, reject) => {
      upload.transfer = transfer;
      transfer.signal.addEventListener('abort', () => reject(new Error('signal was aborted')));
    });
  uploadFile(services, { ...REQUEST, url: '/attachments', ...options }).catch(
    (error) => (upload.error = error),
  );
  await jest.advanceTimersByTimeAsync(0);
  return upload;
}

beforeEach(() => {
  jest.useFakeTimers();
  ({ server, adapters } = createEnvironment());
  const api = createApiClient({ apiUrl: 'https://api.example', httpAdapter: server.httpAdapter });
  api.setToken('secret');
  services = { adapters, api };
});

test('gives the adapter the whole address and the token, and no content type', async () => {
  const { transfer } = await startUpload({ params: { restore: true } });

  expect(transfer.url).toBe('https://api.example/attachments?restore=true');
  expect(transfer.headers).toEqual({ Accept: expect.any(String), Authorization: 'Bearer secret' });
});

test('times out after 30 seconds without progress', async () => {
  const upload = await startUpload();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(upload.error.code).toBe('timeout');
});

test('does not time out while a slow upload progresses', async () => {
  const upload = await startUpload();

  for (let sentBytes = 1; sentBytes < 10; sentBytes++) {
    await jest.advanceTimersByTimeAsync(29_000);
    upload.transfer.onProgress(sentBytes, 10);
  }

  expect(upload.error).toBeNull();
});

test('reports an abort as cancelled', async () => {
  const controller = new AbortController();
  const upload = await startUpload({ signal: controller.signal });

  controller.abort();
  await jest.advanceTimersByTimeAsync(0);

  expect(upload.error.code).toBe('cancelled');
});

test('rejects a refused download with the code of the response', async () => {
  await expect(downloadFile(services, REQUEST)).rejects.toMatchObject({ code: 'not_found' });
});

test('keeps nothing of a download that has the wrong size', async () => {
  server.setHandler('GET /attachments/{id}', () =>
    Buffer.from('<html>Sign in to the Wi-Fi</html>'),
  );

  await expect(downloadFile(services, REQUEST)).rejects.toThrow('differs from sizeBytes 4');

  expect(adapters.files.contents.size).toBe(0);
});
