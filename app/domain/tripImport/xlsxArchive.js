import { Unzip, UnzipInflate } from 'fflate';

import { ImportError } from './ImportError';

const MAX_INFLATED_BYTES = 8 * 1024 * 1024;
// DEFLATE expands by at most 1032:1, so one chunk yields about 4 MiB at most.
const CHUNK_BYTES = 4096;
const PART_PATH =
  /^xl\/(workbook|styles|sharedStrings|worksheets\/[^/]+)\.xml$|workbook\.xml\.rels$/;

/**
 * Returns the XML text of a workbook's data parts, by path. The limit applies to the bytes that
 * are really inflated, because the sizes that an archive declares can be false.
 */
export function extractWorkbookParts(bytes) {
  const parts = new Map();
  let inflatedBytes = 0;

  const unzip = new Unzip((entry) => {
    if (!PART_PATH.test(entry.name)) return;
    const decoder = new TextDecoder();
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      inflatedBytes += chunk.length;
      const text = decoder.decode(chunk, { stream: !isFinal });
      parts.set(entry.name, (parts.get(entry.name) ?? '') + text);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    unzip.push(bytes.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= bytes.length);
    if (inflatedBytes > MAX_INFLATED_BYTES) {
      throw new ImportError(
        'import_workbook_too_large',
        `inflatedBytes ${inflatedBytes} exceeds MAX_INFLATED_BYTES ${MAX_INFLATED_BYTES}`,
      );
    }
  }
  return parts;
}
