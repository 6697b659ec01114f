import { wakeLock } from '../wakeLock';

jest.mock('expo-keep-awake', () => {
  const rejectCall = () => Promise.reject(new Error('The current activity is no longer available'));
  return { activateKeepAwakeAsync: rejectCall, deactivateKeepAwake: rejectCall };
});

test.each(['acquireLock', 'releaseLock'])(
  '%s resolves when the native call fails',
  async (name) => {
    await expect(wakeLock[name]()).resolves.toBeUndefined();
  },
);
