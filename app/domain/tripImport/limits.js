const MAX_IMPORT_BYTES = 2 * 1024 * 1024;
const MAX_IMPORT_ROWS = 5000;

/** A refusal of the whole input, with a code that errorMessages.js translates for the user. */
export class ImportError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'ImportError';
    this.code = code;
  }
}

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
