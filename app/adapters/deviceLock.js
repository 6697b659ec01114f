import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import { AppError } from '../services/AppError';

const CANCEL_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];
const MAX_BLUR_INTENSITY = 1;

export const deviceLock = {
  /** Resolves to whether the phone has a passcode or biometrics. */
  isEnrolled: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  /** Asks for biometrics, with the passcode as fallback. Resolves to false if cancelled. */
  async authenticateUser(promptMessage) {
    const { success, error } = await authenticateAsync({ promptMessage });
    if (success || CANCEL_ERRORS.includes(error)) return success;
    throw new AppError('unlock_failed', `authenticateAsync failed with error ${error}`);
  },

  /** Hides the app's preview in the app switcher. On Android, that also blocks screenshots. */
  setPreviewHidden(isHidden) {
    if (Platform.OS === 'android') {
      return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isHidden
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
