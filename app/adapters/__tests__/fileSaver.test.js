import { Directory, File } from 'expo-file-system';

import { fileSaver } from '../fileSaver';

jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: jest.fn(),
}));

const FILE = { uri: 'file:///cache/backup.stayward' };
const DIRECTORY = { uri: 'content://documents/tree/Backups' };
let copyFile;

beforeEach(() => {
  copyFile = jest.fn();
  File.mockImplementation(() => ({ copy: copyFile }));
  Directory.pickDirectoryAsync.mockResolvedValue(DIRECTORY);
});

test('copies the file to the chosen directory', async () => {
  expect(await fileSaver.saveFile(FILE)).toBe(true);
  expect(copyFile).toHaveBeenCalledWith(DIRECTORY, { overwrite: true });
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'resolves to false on %s',
  async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValue({ code });

    expect(await fileSaver.saveFile(FILE)).toBe(false);
  },
);

test('rejects with save_failed when the directory refuses the copy', async () => {
  copyFile.mockRejectedValue(new Error('Missing WRITE permission'));

  await expect(fileSaver.saveFile(FILE)).rejects.toMatchObject({ code: 'save_failed' });
});
