import { File } from 'expo-file-system';

import { files } from '../files';

jest.mock('expo-crypto', () => require('node:crypto'));

const CONTENT = Uint8Array.of(1, 2, 3);

test('reads in chunks what it wrote in chunks', async () => {
  const uri = files.createTemporaryUri('backup');
  const writer = await files.openWriter(uri);
  await writer.writeBytes(CONTENT);
  await writer.writeBytes(CONTENT);
  await writer.close();

  const reader = await files.openReader(uri);

  expect([...(await reader.readBytes(4))]).toEqual([1, 2, 3, 1]);
  expect([...(await reader.readBytes(4))]).toEqual([2, 3]);
});

test('keeps a moved file when the temporary files are erased', async () => {
  const temporaryUri = files.createTemporaryUri('P60 2025/26.pdf');
  const durableUri = files.getAccountFileUri('first', 'moved.pdf');
  await files.writeFile(temporaryUri, CONTENT);
  await files.moveFile(temporaryUri, durableUri);

  await files.eraseTemporaryFiles();

  expect(await files.getSizeBytes(durableUri)).toBe(3);
});

test('erases the files of one account only', async () => {
  await files.writeFile(files.getAccountFileUri('first', '1.pdf'), CONTENT);
  await files.writeFile(files.getAccountFileUri('second', '2.pdf'), CONTENT);

  await files.eraseAccountFiles('first');

  expect(await files.listAccountFileNames('first')).toEqual([]);
  expect(await files.listAccountFileNames('second')).toEqual(['2.pdf']);
});

test.each(['response has status 404', 'response has status: 404'])(
  'resolves to the status of the download error "%s"',
  async (message) => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(message));

    expect(await files.downloadFile(files.createTemporaryUri('file'), {})).toEqual({ status: 404 });
  },
);

test('rejects a download that gets no response', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('connection was lost'));

  await expect(files.downloadFile(files.createTemporaryUri('file'), {})).rejects.toThrow('lost');
});
