/** The unencrypted start of a backup. docs/backup-format.md specifies the layout. */

import { AppError } from '../AppError';

const MAGIC = new TextEncoder().encode('STAYWBK\0');
const FORMAT_VERSION = 1;
const SALT_BYTES = 16;
const ITERATION_COUNT = 200_000;
const MAX_ITERATION_COUNT = 2_000_000;
const MAX_FRAME_COUNT = 50_001;
const OFFSETS = { version: 8, salt: 12, iterationCount: 28, frameCount: 32 };

export const HEADER_BYTES = 36;

/**
 * @typedef {object} Header
 * @property {Uint8Array} bytes
 * @property {Uint8Array} salt
 * @property {number} iterationCount
 * @property {number} frameCount
 */

/** @returns {Header} A header with a fresh salt. */
export function createHeader(crypto, frameCount) {
  const bytes = new Uint8Array(HEADER_BYTES);
  const view = new DataView(bytes.buffer);
  bytes.set(MAGIC);
  view.setUint32(OFFSETS.version, FORMAT_VERSION);
  bytes.set(crypto.getRandomValues(new Uint8Array(SALT_BYTES)), OFFSETS.salt);
  view.setUint32(OFFSETS.iterationCount, ITERATION_COUNT);
  view.setUint32(OFFSETS.frameCount, frameCount);
  return parseHeader(bytes);
}

/** @returns {Header} Its values are bounded here, because they are used before authentication. */
export function parseHeader(bytes) {
  if (!MAGIC.every((byte, index) => bytes[index] === byte)) {
    throw new AppError('not_a_backup', 'the file does not start with the backup magic number');
  }
  assertIntact(bytes.length === HEADER_BYTES, `the header has only ${bytes.length} bytes`);

  const version = readUint32(bytes, OFFSETS.version);
  if (version > FORMAT_VERSION) {
    throw new AppError('backup_too_new', `version ${version} exceeds ${FORMAT_VERSION}`);
  }
  const iterationCount = readUint32(bytes, OFFSETS.iterationCount);
  const frameCount = readUint32(bytes, OFFSETS.frameCount);
  assertInRange('version', version, 1, FORMAT_VERSION);
  assertInRange('iterationCount', iterationCount, ITERATION_COUNT, MAX_ITERATION_COUNT);
  assertInRange('frameCount', frameCount, 1, MAX_FRAME_COUNT);

  const salt = bytes.slice(OFFSETS.salt, OFFSETS.salt + SALT_BYTES);
  return { bytes, salt, iterationCount, frameCount };
}

export function readUint32(bytes, offset = 0) {
  return new DataView(bytes.buffer, bytes.byteOffset).getUint32(offset);
}

export function assertIntact(isIntact, message) {
  if (!isIntact) throw new AppError('cannot_decrypt', message);
}

export function assertInRange(name, value, min, max) {
  assertIntact(value >= min && value <= max, `${name} ${value} is outside ${min} to ${max}`);
}
