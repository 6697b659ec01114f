import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceLock } from '../deviceLock';

jest.mock('expo-screen-capture');
jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test('counts a passcode without biometrics as enrolled', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);

  expect(await deviceLock.isEnrolled()).toBe(true);
});

test('resolves to false when the user cancels', async () => {
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await deviceLock.authenticateUser('Unlock')).toBe(false);
});

test('rejects with unlock_failed after a lockout', async () => {
  authenticateAsync.mockResolvedValue({ success: false, error: 'lockout' });

  await expect(deviceLock.authenticateUser('Unlock')).rejects.toMatchObject({
    code: 'unlock_failed',
  });
});

test('hides the preview with the platform’s own mechanism', async () => {
  await deviceLock.setPreviewHidden(true);

  expect(
    Platform.select({ ios: enableAppSwitcherProtectionAsync, android: preventScreenCaptureAsync }),
  ).toHaveBeenCalled();
});
