import { ImportError } from './ImportError';
import { assertSize } from './limits';
import { readXlsxSheets } from './xlsxSheets';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/**
 * Converts an XLSX or UTF-8 text file to input for parseTrips.
 *
 * @param {Uint8Array} bytes
 * @returns {{ name: string, text: string }[]} The sheets. A text file is one sheet without a name.
 */
export function readTripFile(bytes) {
  assertSize(bytes.length);
  try {
    if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) return readXlsxSheets(bytes);
    return [{ name: '', text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) }];
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError('import_unreadable', 'bytes are neither XLSX nor UTF-8 text', {
      cause: error,
    });
  }
}

/**
 * Drops the empty sheets.
 *
 * @param {object[]} parsedSheets Sheets of readTripFile, each with the `result` of parseTrips.
 * @returns sheet is the one to show first: the first that has a trip, if any has.
 */
export function createImportSource(name, parsedSheets) {
  const sheets = parsedSheets.filter(
    ({ result }) => result.trips.length + result.errors.length > 0,
  );
  if (sheets.length === 0) throw new ImportError('import_empty', 'parsedSheets hold no rows');
  return { name, sheets, sheet: sheets.find(({ result }) => result.trips.length > 0) ?? sheets[0] };
}
