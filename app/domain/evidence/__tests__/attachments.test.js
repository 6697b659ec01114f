import { toSafeFileName } from '../../fileNames';
import { createAttachmentName, MAX_ACCOUNT_BYTES, validateAttachment } from '../attachments';
import { searchDocuments } from '../documents';
import { detectMimeType } from '../fileTypes';

const MEBIBYTE = 1024 ** 2;
const PDF = { fileName: 'scan.pdf', mimeType: 'application/pdf', sizeBytes: 20 * MEBIBYTE };

test.each([
  ['%PDF-1.7', 'application/pdf'],
  ['\xef\xbb\xbf\r\n%PDF-1.4', 'application/pdf'],
  ['\xff\xd8\xff\xe1 converted from %PDF-1.4', 'image/jpeg'],
  ['\x89PNG\r\n', 'image/png'],
  ['\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'image/heic'],
  ['\0\0\0\x18ftypmif1\0\0\0\0mif1heic', 'image/heic'],
  ['\0\0\0\x18ftypavif\0\0\0\0mif1avif', null],
  ['GIF89a', null],
  ['PK\x03\x04 payslip.pdf%PDF-1.7', null],
])('detects the header %j as %s', (header, expected) => {
  expect(detectMimeType(Buffer.from(header, 'latin1'))).toBe(expected);
});

test('accepts a file of exactly 20 MB', () => {
  expect(validateAttachment(PDF, [])).toBeNull();
});

test.each([
  [{ sizeBytes: 25 * MEBIBYTE }, /^This file is 25\sMB. The limit is 20\sMB.$/],
  [{ sizeBytes: 20 * MEBIBYTE + 1 }, /is 20.1\sMB/],
  [{ sizeBytes: 0, mimeType: null }, /is empty/],
  [{ fileName: 'letter.docx', mimeType: null }, /cannot use DOCX files/],
  [{ fileName: 'letter.pdf', mimeType: null }, /not really a PDF/],
  [{ fileName: 'letter', mimeType: null }, /this type of file/],
])('refuses %j with its cause', (fields, expected) => {
  expect(validateAttachment({ ...PDF, ...fields }, [])).toMatch(expected);
});

test('refuses a file that exceeds the quota', () => {
  expect(validateAttachment(PDF, [{ sizeBytes: MAX_ACCOUNT_BYTES - 1 }])).toMatch(/2\sGB/);
});

test.each([
  ['IMG_1.JPEG', 'IMG_1.JPEG'],
  ['IMG_1.HEIC', 'IMG_1.jpg'],
  ['Payslip 01.05.2026', 'Payslip 01.05.2026.jpg'],
  ['Letter from Dr.Smith', 'Letter from Dr.Smith.jpg'],
  ['Passport', 'Passport (2).jpg'],
])('names the JPEG %s as %s', (name, expected) => {
  expect(createAttachmentName(name, 'image/jpeg', ['Passport.jpg'])).toBe(expected);
});

test.each([
  ['../P60 2025/26.pdf', '-P60 2025-26.pdf'],
  ['护照.pdf', '护照.pdf'],
  ['..', 'file'],
  [`${'护'.repeat(200)}.pdf`, `${'护'.repeat(60)}.pdf`],
])('makes file name %# safe for a file system', (fileName, expected) => {
  expect(toSafeFileName(fileName)).toBe(expected);
});

test('finds a document by words of several fields, whatever their case and accents', () => {
  const documents = [
    {
      attachment: { fileName: 'Scan.pdf' },
      requirement: { title: 'Passport' },
      personName: 'José',
    },
    { attachment: { fileName: 'Passport.pdf' }, requirement: null, personName: null },
  ];

  expect(searchDocuments(documents, ' jose PASS')).toEqual([documents[0]]);
});
