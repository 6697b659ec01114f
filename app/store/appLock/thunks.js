import { appLockToggled, appUnlocked } from './slice';
import { AppError } from '../../services/AppError';

/** Authenticates first, which proves that the user will be able to unlock. */
export function setAppLockEnabled(isEnabled) {
  return async (dispatch, getState, { adapters: { deviceLock } }) => {
    const isEnrolled = await deviceLock.isEnrolled();
    if (isEnabled && !isEnrolled) {
      throw new AppError('passcode_not_set', 'deviceLock.isEnrolled returned false');
    }
    const prompt = `Turn ${isEnabled ? 'on' : 'off'} app lock`;
    if (!isEnrolled || (await deviceLock.authenticateUser(prompt))) {
      dispatch(appLockToggled(isEnabled));
    }
  };
}

export function unlockApp() {
  return async (dispatch, getState, { adapters: { deviceLock } }) => {
    // Only someone who knew the phone's passcode can have removed it.
    const isEnrolled = await deviceLock.isEnrolled();
    if (!isEnrolled) dispatch(appLockToggled(false));
    else if (await deviceLock.authenticateUser('Unlock Stayward')) dispatch(appUnlocked());
  };
}
