import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { pickers } from '../pickers';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('../files', () => ({ files: { getSizeBytes: async () => 42 } }));

beforeEach(() => requestCameraPermissionsAsync.mockResolvedValue({ granted: true }));

test('measures a document whose picker reports no size', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///1.pdf', name: 'P60.pdf' }] });

  expect(await pickers.pickDocuments()).toEqual([
    { uri: 'file:///1.pdf', fileName: 'P60.pdf', sizeBytes: 42 },
  ]);
});

test.each([
  ['pickDocuments', getDocumentAsync],
  ['pickPhotos', launchImageLibraryAsync],
  ['takePhoto', launchCameraAsync],
])('%s resolves to no files if it is cancelled', async (name, launchPicker) => {
  launchPicker.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers[name]()).toEqual([]);
});

test('recovers a photo that was taken after Android had ended the app', async () => {
  getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///1.jpg' }] });

  expect(await pickers.recoverPhotos()).toMatchObject([{ uri: 'file:///1.jpg' }]);
});

test.each([null, { code: 'ERR_FAILED_TO_PICK_MEDIA' }])(
  'recovers no photo from the pending result %j',
  async (result) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await pickers.recoverPhotos()).toEqual([]);
  },
);

test('rejects with camera_denied without the permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

  await expect(pickers.takePhoto()).rejects.toMatchObject({ code: 'camera_denied' });
});

test('rejects with camera_denied if Android 9 is refused the storage permission', async () => {
  launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  await expect(pickers.takePhoto()).rejects.toMatchObject({ code: 'camera_denied' });
});

test('rejects with picker_failed if the system cannot provide the file', async () => {
  getDocumentAsync.mockRejectedValue(new Error('Failed to read the selected document'));

  await expect(pickers.pickDocuments()).rejects.toMatchObject({ code: 'picker_failed' });
});
