/** The encrypted frames that follow a backup's header. */

import { AppError } from '../AppError';
import { createCipher, KEY_BYTES } from '../cipher';
import { assertInRange, assertIntact, readUint32 } from './header';

const MAX_PLAINTEXT_BYTES = 32 * 1024 * 1024;
const NONCE_AND_TAG_BYTES = 28;
const UINT32_BYTES = 4;

/** Resolves to a function that encrypts its argument and appends it as the next frame. */
export async function createFrameWriter(crypto, { writer, header, password }) {
  const cipher = await deriveCipher(crypto, header, password);
  let frameIndex = 0;

  return async function writeFrame(plaintext) {
    if (plaintext.length > MAX_PLAINTEXT_BYTES) {
      const message = `frame length ${plaintext.length} exceeds ${MAX_PLAINTEXT_BYTES}`;
      throw new AppError('backup_too_large', message);
    }
    const frame = await cipher.encryptBytes(plaintext, getAssociatedData(header, frameIndex++));
    await writer.writeBytes(encodeUint32(frame.length));
    await writer.writeBytes(frame);
  };
}

/** Resolves to a function that reads, authenticates and returns the next frame's plaintext. */
export async function createFrameReader(crypto, { reader, header, password }) {
  const cipher = await deriveCipher(crypto, header, password);
  let frameIndex = 0;

  return async function readFrame() {
    const length = readUint32(await readExactly(reader, UINT32_BYTES));
    assertInRange('plaintext length', length - NONCE_AND_TAG_BYTES, 0, MAX_PLAINTEXT_BYTES);
    const frame = await readExactly(reader, length);
    return cipher.decryptBytes(frame, getAssociatedData(header, frameIndex++)).catch((cause) => {
      throw new AppError('cannot_decrypt', 'frame authentication failed', { cause });
    });
  };
}

async function deriveCipher(crypto, { salt, iterationCount }, password) {
  // Keyboards differ in whether they compose accented letters.
  const passwordBytes = new TextEncoder().encode(password.normalize('NFC'));
  const passwordKey = await crypto.subtle.importKey(
    'raw',
    passwordBytes,
    { name: 'PBKDF2' },
    false,
    ['deriveBits'],
  );
  const algorithm = { name: 'PBKDF2', hash: 'SHA-512', salt, iterations: iterationCount };
  const key = await crypto.subtle.deriveBits(algorithm, passwordKey, KEY_BYTES * 8);
  return createCipher(crypto, new Uint8Array(key));
}

function getAssociatedData(header, frameIndex) {
  return Uint8Array.of(...header.bytes, ...encodeUint32(frameIndex));
}

function encodeUint32(value) {
  const bytes = new Uint8Array(UINT32_BYTES);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

async function readExactly(reader, length) {
  const bytes = await reader.readBytes(length);
  assertIntact(bytes.length === length, `the file ends after ${bytes.length} of ${length} bytes`);
  return bytes;
}
