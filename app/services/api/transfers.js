import axios, { AxiosError } from 'axios';

import { ApiError } from './ApiError';

const STALL_TIMEOUT_MS = 30_000;

/**
 * @typedef {object} TransferRequest
 * @property {string} url Relative to the API's address.
 * @property {object} [params]
 * @property {string} fileUri
 * @property {(fraction: number) => void} [onProgress]
 * @property {AbortSignal} [signal]
 */

/**
 * Posts fileUri as the multipart field `file`. Resolves to the JSON body, or rejects with an
 * ApiError.
 *
 * @param {TransferRequest} request
 */
export function uploadFile({ api, adapters }, { fileUri, onProgress, ...config }) {
  const startTransfer = (transfer) => adapters.files.uploadFile(fileUri, transfer);
  return api.fetchJson({
    ...config,
    method: 'POST',
    // The native module sets the multipart boundary.
    headers: { 'Content-Type': false },
    adapter: createTransport(startTransfer, onProgress),
  });
}

/**
 * Saves the response body at fileUri only if it has sizeBytes, which a partial body or a captive
 * portal's page does not. Rejects with an ApiError.
 *
 * @param {TransferRequest & { sizeBytes: number }} request
 */
export async function downloadFile(
  { api, adapters },
  { fileUri, sizeBytes, onProgress, ...config },
) {
  const { files } = adapters;
  const partialUri = files.createTemporaryUri('download');
  const startTransfer = (transfer) => files.downloadFile(partialUri, transfer);
  try {
    const { status } = await api.sendRequest({
      ...config,
      adapter: createTransport(startTransfer, onProgress),
      validateStatus: () => true,
    });
    // The native module discards an error's body, so an ordinary request reads its `code`.
    if (status !== 200) await api.sendRequest(config);

    const receivedBytes = await files.getSizeBytes(partialUri);
    if (receivedBytes !== sizeBytes) {
      const message = `receivedBytes ${receivedBytes} differs from sizeBytes ${sizeBytes}`;
      throw new ApiError({ code: 'unexpected_response', message });
    }
    await files.moveFile(partialUri, fileUri);
  } finally {
    await files.deleteFile(partialUri);
  }
}

/** Creates an axios adapter that times out on stalled progress, not on the total time. */
function createTransport(startTransfer, onProgress) {
  return async (config) => {
    const controller = new AbortController();
    const abortTransfer = () => controller.abort();
    let stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
    config.signal?.addEventListener('abort', abortTransfer);

    function handleProgress(transferredBytes, totalBytes) {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
      if (totalBytes > 0) onProgress?.(transferredBytes / totalBytes);
    }

    const { status, body } = await startTransfer({
      url: axios.getUri(config),
      headers: config.headers.toJSON(true),
      onProgress: handleProgress,
      signal: controller.signal,
    })
      .catch((error) => {
        // axios itself reports an abort of config.signal as a cancellation.
        const code = controller.signal.aborted ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK;
        throw new AxiosError(error.message, code);
      })
      .finally(() => {
        clearTimeout(stallTimer);
        config.signal?.removeEventListener('abort', abortTransfer);
      });

    const response = { status, data: body, headers: {}, config };
    if (config.validateStatus(status)) return response;
    throw new AxiosError(`status is ${status}`, undefined, config, undefined, response);
  };
}
