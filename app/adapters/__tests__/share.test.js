import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { share } from '../share';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { uri: 'file:///P60.pdf', mimeType: 'application/pdf', title: 'P60.pdf' };

test('opens a file in the viewer', async () => {
  const preview = jest.fn(async () => {});
  File.mockReturnValue({ canPreview: async () => true, preview });

  await share.previewFile(FILE);

  expect(preview).toHaveBeenCalledWith({ mimeType: FILE.mimeType, title: FILE.title });
});

test('opens the share sheet if no viewer takes the type', async () => {
  File.mockReturnValue({ canPreview: async () => false });
  shareAsync.mockResolvedValue();

  await share.previewFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith(FILE.uri, expect.anything());
});

test('declares mimeType only on Android, so that iOS keeps the file name', async () => {
  shareAsync.mockResolvedValue();

  await share.shareFile({ uri: 'file:///Passport.jpg', mimeType: 'image/jpeg' });

  const [, options] = shareAsync.mock.lastCall;
  expect(options.mimeType).toBe(Platform.select({ android: 'image/jpeg', ios: undefined }));
});

test('rejects with share_failed if the share sheet fails', async () => {
  shareAsync.mockRejectedValue(new Error('Another share request is being processed now.'));

  await expect(share.shareFile(FILE)).rejects.toMatchObject({ code: 'share_failed' });
});

test('opens a calendar file in a viewer only on Android', async () => {
  const preview = jest.fn(async () => {});
  File.mockReturnValue({ canPreview: async () => true, preview });
  shareAsync.mockResolvedValue();

  await share.shareCalendarFile({ uri: 'file:///dates.ics', mimeType: 'text/calendar' });

  expect(preview).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
