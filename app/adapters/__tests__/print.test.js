import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { print } from '../print';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const HTML = '<html><head></head><body>Summary</body></html>';
const PDF_BYTES = new Uint8Array([37, 80, 68, 70]);
let printedFile;

beforeEach(() => {
  printedFile = { bytes: async () => PDF_BYTES, delete: jest.fn() };
  File.mockImplementation(() => printedFile);
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1.pdf' });
});

test('returns the bytes of the PDF', async () => {
  expect(await print.renderPdf(HTML)).toBe(PDF_BYTES);
});

test('deletes the temporary file', async () => {
  await print.renderPdf(HTML);

  expect(printedFile.delete).toHaveBeenCalled();
});

test('sets A4 margins through CSS on Android and through options on iOS, never both', async () => {
  await print.renderPdf(HTML);

  const [options] = printToFileAsync.mock.lastCall;
  expect(options).toMatchObject({ width: 595, height: 842 });
  expect(options.html.includes('margin: 48pt')).toBe(Platform.OS === 'android');
  expect(options.margins?.left === 48).toBe(Platform.OS === 'ios');
});

test('rejects with print_failed when rendering fails', async () => {
  printToFileAsync.mockRejectedValue(new Error('PdfWriteException'));

  await expect(print.renderPdf(HTML)).rejects.toMatchObject({ code: 'print_failed' });
});
