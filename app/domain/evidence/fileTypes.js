/** The accepted types by MIME type. The first extension is the one that new names get. */
export const FILE_TYPES = {
  // PDF readers accept the marker anywhere in the header. In a ZIP archive it is an entry's.
  'application/pdf': { label: 'PDF', extensions: ['.pdf'], signature: /^(?!PK).*%PDF-/s },
  'image/jpeg': { label: 'JPG', extensions: ['.jpg', '.jpeg'], signature: /^\xff\xd8\xff/ },
  'image/png': { label: 'PNG', extensions: ['.png'], signature: /^\x89PNG/ },
  'image/heic': {
    label: 'HEIC',
    extensions: ['.heic', '.heif'],
    signature: /^.{4}ftyp(hei[cx]|m[is]f1(.{4}){1,12}heic)/s,
  },
};

/** Some systems report a HEIC file as image/heif. */
export const PICKER_MIME_TYPES = [...Object.keys(FILE_TYPES), 'image/heif'];

export const FILE_HEADER_BYTES = 1024;

/** Returns the accepted MIME type that a file's first FILE_HEADER_BYTES show, or null. */
export function detectMimeType(header) {
  const text = String.fromCharCode(...header);
  // An image's metadata can hold the PDF marker, so PDF is tried last.
  return Object.keys(FILE_TYPES).findLast((type) => FILE_TYPES[type].signature.test(text)) ?? null;
}

/** Returns the accepted MIME type that extension stands for, or null. */
export function findMimeTypeByExtension(extension) {
  const hasExtension = (type) => FILE_TYPES[type].extensions.includes(extension.toLowerCase());
  return Object.keys(FILE_TYPES).find(hasExtension) ?? null;
}
