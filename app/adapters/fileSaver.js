import { Directory, File } from 'expo-file-system';

import { AppError } from '../services/AppError';

// The codes of iOS and of Android.
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** Android's share sheet has no action that saves a file. */
export const fileSaver = {
  /** Copies the file to a directory that the user chooses. Resolves to false if they cancel. */
  async saveFile({ uri }) {
    try {
      await new File(uri).copy(await Directory.pickDirectoryAsync(), { overwrite: true });
      return true;
    } catch (cause) {
      if (CANCELLATION_CODES.includes(cause.code)) return false;
      throw new AppError('save_failed', `cannot copy ${uri}: ${cause.message}`, { cause });
    }
  },
};
