import { ImportError } from './ImportError';

const MAX_IMPORT_BYTES = 2 * 1024 * 1024;
const MAX_IMPORT_ROWS = 5000;

export function assertSize(sizeBytes) {
  if (sizeBytes > MAX_IMPORT_BYTES) {
    throw new ImportError(
      'import_too_large',
      `sizeBytes ${sizeBytes} exceeds MAX_IMPORT_BYTES ${MAX_IMPORT_BYTES}`,
    );
  }
}

export function assertRowCount(rowCount) {
  if (rowCount > MAX_IMPORT_ROWS) {
    throw new ImportError(
      'import_too_many_rows',
      `rowCount ${rowCount} exceeds MAX_IMPORT_ROWS ${MAX_IMPORT_ROWS}`,
    );
  }
}
