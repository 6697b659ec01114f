import { webcrypto } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { buildDependant, buildRecord } from '../../../../test/builders';
import { decryptBackup } from '../../../../test/decryptBackup';
import { createFileAdaptersFake } from '../../../../test/files-fake';
import { readBackup, writeBackup } from '../backupFile';

const PASSWORD = 'correcthorse1';
const URI = 'temporary/backup';
const CONTENTS = [Buffer.from('%PDF-1.7 May'), Buffer.from('%PDF-1.7 Jun')];
const FRAME_BYTES = 4 + 12 + CONTENTS[0].length + 16;
const ATTACHMENTS = CONTENTS.map(() => buildRecord('attachment'));
const MANIFEST = {
  createdAt: '2027-01-08T12:00:00.000Z',
  email: 'user@example.com',
  records: [ATTACHMENTS[0], buildDependant({ name: '王小明' }), ATTACHMENTS[1]],
};

const { files } = createFileAdaptersFake();
const adapters = { crypto: webcrypto, files };
let backup;

async function createFile(options) {
  const readAttachment = async (attachment) => CONTENTS[ATTACHMENTS.indexOf(attachment)];
  await writeBackup(adapters, {
    uri: URI,
    password: PASSWORD,
    manifest: MANIFEST,
    readAttachment,
    ...options,
  });
  return files.contents.get(URI);
}

async function openFile(file, password = PASSWORD) {
  const contents = [];
  const onAttachment = (attachment, content) => contents.push(Buffer.from(content));
  await files.writeFile(URI, file);
  return { manifest: await readBackup(adapters, { uri: URI, password, onAttachment }), contents };
}

function replaceUint32(offset, value) {
  const file = Buffer.from(backup);
  file.writeUInt32BE(value, offset);
  return file;
}

const flipBit = (offset) => backup.map((byte, index) => (index === offset ? byte ^ 1 : byte));

beforeAll(async () => {
  backup = await createFile();
});

test('reads back the records and files that it wrote', async () => {
  expect(await openFile(backup)).toEqual({ manifest: MANIFEST, contents: CONTENTS });
});

test('node:crypto decrypts a backup by the documented format', () => {
  expect(decryptBackup(backup, PASSWORD)).toEqual({ manifest: MANIFEST, contents: CONTENTS });
});

test('writes the documented magic number, version and iteration count', () => {
  expect(backup.toString('latin1', 0, 8)).toBe('STAYWBK\0');
  expect([backup.readUInt32BE(8), backup.readUInt32BE(28)]).toEqual([1, 200_000]);
});

test('opens the committed version 1 fixture', async () => {
  const fixture = readFileSync('test/fixtures/backup-v1.stayward');

  const opened = await openFile(fixture);

  expect(opened).toEqual(decryptBackup(fixture, PASSWORD));
  expect(opened.contents).toHaveLength(2);
});

test('uses a fresh salt for each backup', async () => {
  expect((await createFile()).subarray(12, 28)).not.toEqual(backup.subarray(12, 28));
});

test('accepts the password with its accents decomposed', async () => {
  const file = await createFile({ password: 'mật khẩu dài'.normalize('NFC') });

  expect((await openFile(file, 'mật khẩu dài'.normalize('NFD'))).manifest).toEqual(MANIFEST);
});

test('rejects a wrong password with cannot_decrypt', async () => {
  await expect(openFile(backup, 'correcthorse2')).rejects.toMatchObject({ code: 'cannot_decrypt' });
});

test.each([
  ['is truncated in the header', () => backup.subarray(0, 20)],
  ['is truncated between two frames', () => backup.subarray(0, -FRAME_BYTES)],
  ['lacks its last byte', () => backup.subarray(0, -1)],
  ['has an extra byte', () => Buffer.concat([backup, Buffer.of(0)])],
  ['has an altered salt', () => flipBit(12)],
  ['has an altered record', () => flipBit(100)],
  ['has an altered last attachment', () => flipBit(backup.length - 20)],
  ['declares fewer frames', () => replaceUint32(32, 2).subarray(0, -FRAME_BYTES)],
  ['declares 2^32 - 1 iterations', () => replaceUint32(28, 2 ** 32 - 1)],
  ['declares a frame of 2^32 - 1 bytes', () => replaceUint32(36, 2 ** 32 - 1)],
  [
    'has two frames swapped',
    () =>
      Buffer.concat([
        backup.subarray(0, -2 * FRAME_BYTES),
        backup.subarray(-FRAME_BYTES),
        backup.subarray(-2 * FRAME_BYTES, -FRAME_BYTES),
      ]),
  ],
])('rejects a file that %s with cannot_decrypt', async (description, alterFile) => {
  await expect(openFile(alterFile())).rejects.toMatchObject({ code: 'cannot_decrypt' });
});

test.each(['', '%PDF-1.7 payslip'])('rejects the file %j with not_a_backup', async (content) => {
  await expect(openFile(content)).rejects.toMatchObject({ code: 'not_a_backup' });
});

test('rejects a later version with backup_too_new', async () => {
  await expect(openFile(replaceUint32(8, 2))).rejects.toMatchObject({ code: 'backup_too_new' });
});

test('refuses to write a frame that it could not read back', async () => {
  const readAttachment = async () => new Uint8Array(32 * 1024 ** 2 + 1);

  await expect(createFile({ readAttachment })).rejects.toMatchObject({ code: 'backup_too_large' });
});

test('deletes the partial file when the signal aborts', async () => {
  const controller = new AbortController();

  const creation = createFile({ signal: controller.signal, onProgress: () => controller.abort() });

  await expect(creation).rejects.toMatchObject({ name: 'AbortError' });
  expect(files.contents.has(URI)).toBe(false);
});
