import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { files } from './files';
import { AppError } from '../services/AppError';

// Keeps a photo from a high-resolution camera legible and well below the attachment limit.
const CAMERA_JPEG_QUALITY = 0.8;

/**
 * Each picker resolves to temporary copies of the chosen files, and to [] if it is cancelled.
 *
 * @typedef {object} PickedFile
 * @property {string} uri
 * @property {string | null} fileName Null only for a photo without a name.
 * @property {number} sizeBytes
 */
export const pickers = {
  /** @returns {Promise<PickedFile[]>} */
  pickDocuments: ({ mimeTypes = ['*/*'], allowsMultiple = false } = {}) =>
    toPickedFiles(
      getDocumentAsync({ type: mimeTypes, multiple: allowsMultiple }),
      (asset) => asset.name,
    ),

  /** The system's photo picker needs no permission. */
  pickPhotos: () =>
    toPickedFiles(
      launchImageLibraryAsync({ mediaTypes: ['images'], allowsMultipleSelection: true }),
      (asset) => asset.fileName ?? null,
    ),

  /** Rejects with the code camera_denied without the camera permission. */
  async takePhoto() {
    const { granted, status } = await requestCameraPermissionsAsync();
    if (!granted) throw new AppError('camera_denied', `camera permission status is ${status}`);
    return toPickedFiles(
      launchCameraAsync({ mediaTypes: ['images'], quality: CAMERA_JPEG_QUALITY }),
      () => null,
    );
  },

  /** Resolves to the photos that were taken or chosen after Android had ended the app. */
  recoverPhotos: () => toPickedFiles(getPendingResultAsync(), () => null),
};

async function toPickedFiles(pendingResult, getFileName) {
  const result = await pendingResult.catch((cause) => {
    // Before Android 10, the camera also asks for the storage permission when it launches.
    const code = cause.code === 'ERR_USER_REJECTED_PERMISSIONS' ? 'camera_denied' : 'picker_failed';
    throw new AppError(code, cause.message, { cause });
  });
  if (!result?.assets) return [];
  return Promise.all(
    result.assets.map(async (asset) => ({
      uri: asset.uri,
      fileName: getFileName(asset),
      // The size that a picker reports is optional.
      sizeBytes: await files.getSizeBytes(asset.uri),
    })),
  );
}
