import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { AppError } from '../services/AppError';

/**
 * Hands a file to another app, under the last segment of its uri. The other app may read it after
 * the call resolves, so the caller must not delete it.
 */
export const share = {
  /** Opens the share sheet. Resolves also if the user dismisses it. */
  shareFile({ uri, mimeType, title }) {
    // iOS appends the preferred extension of a declared type, as in Passport.jpg.jpeg.
    const typeOptions = Platform.OS === 'android' ? { mimeType } : {};
    return shareAsync(uri, { ...typeOptions, dialogTitle: title }).catch(throwShareError);
  },

  /** Opens the system's viewer, or the share sheet if no viewer takes mimeType. */
  async previewFile({ uri, mimeType, title }) {
    const file = new File(uri);
    const hasViewer = await file.canPreview({ mimeType }).catch(throwShareError);
    if (!hasViewer) return share.shareFile({ uri, mimeType, title });
    return file.preview({ mimeType, title }).catch(throwShareError);
  },

  /** Android's calendar apps import a file as viewers, not as share targets. */
  shareCalendarFile: (file) =>
    Platform.OS === 'android' ? share.previewFile(file) : share.shareFile(file),
};

function throwShareError(cause) {
  throw new AppError('share_failed', cause.message, { cause });
}
