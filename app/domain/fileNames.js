// At 4 bytes a character, this stays within the 255 bytes that file systems allow.
const MAX_SAFE_BASE_LENGTH = 60;

/** Splits 'scan.pdf' into { baseName: 'scan', extension: '.pdf' }. extension may be empty. */
export function splitFileName(fileName) {
  const [, baseName, extension = ''] = fileName.match(/^(.*?)(\.[a-z][a-z\d]{1,9})?$/is);
  return { baseName, extension };
}

/** Replaces the characters that a path or a file URI cannot hold, and bounds the length. */
export function toSafeFileName(fileName) {
  const { baseName, extension } = splitFileName(fileName);
  const safeName = baseName.replace(/[\x00-\x1f"#%*/:<>?[\\\]^`{|}]/g, '-').replace(/^[.\s]+/, '');
  return ([...safeName].slice(0, MAX_SAFE_BASE_LENGTH).join('') || 'file') + extension;
}
