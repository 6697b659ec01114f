import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'long-task';

// Android rejects without a current activity, which must not fail the task.
const ignoreError = () => {};

/** Keeps the screen on, because the system suspends the app soon after the phone locks. */
export const wakeLock = {
  acquireLock: () => activateKeepAwakeAsync(TAG).catch(ignoreError),
  releaseLock: () => deactivateKeepAwake(TAG).catch(ignoreError),
};
