/**
 * Writes and reads backup files, with one frame in memory at a time.
 *
 * @typedef {object} Manifest
 * @property {string} createdAt
 * @property {string} email Shown before a restore, and never restored.
 * @property {import('../api/schema').SchemaVersionedRecord[]} records
 *
 * @typedef {object} FileOptions
 * @property {string} uri
 * @property {string} password
 * @property {AbortSignal} [signal]
 * @property {(progress: { doneCount: number, totalCount: number }) => void} [onProgress] Counts
 *   attachments.
 */

import { createFrameReader, createFrameWriter } from './frames';
import { assertIntact, createHeader, HEADER_BYTES, parseHeader } from './header';

export function listAttachments({ records }) {
  return records.filter((record) => record.type === 'attachment');
}

/**
 * Leaves no file at uri if it fails.
 *
 * @param {FileOptions & { manifest: Manifest, readAttachment: (attachment) => Promise<Uint8Array> }} options
 */
export async function writeBackup({ crypto, files }, options) {
  const { uri, password, manifest, readAttachment } = options;
  const header = createHeader(crypto, 1 + listAttachments(manifest).length);
  try {
    await closeAfter(await files.openWriter(uri), async (writer) => {
      await writer.writeBytes(header.bytes);
      const writeFrame = await createFrameWriter(crypto, { writer, header, password });
      await writeFrame(new TextEncoder().encode(JSON.stringify(manifest)));
      await forEachAttachment(manifest, options, async (attachment) =>
        writeFrame(await readAttachment(attachment)),
      );
    });
  } catch (error) {
    await files.deleteFile(uri);
    throw error;
  }
}

/**
 * @param {FileOptions & { onAttachment?: (attachment, content: Uint8Array) => Promise<void> }} options
 * @returns {Promise<Manifest>} Resolves only after every byte of the file is authenticated.
 */
export async function readBackup({ crypto, files }, options) {
  const { uri, password, onAttachment } = options;
  return closeAfter(await files.openReader(uri), async (reader) => {
    const header = await readHeader(reader);
    const readFrame = await createFrameReader(crypto, { reader, header, password });
    const manifest = JSON.parse(new TextDecoder().decode(await readFrame()));
    await forEachAttachment(manifest, options, async (attachment) => {
      const content = await readFrame();
      await onAttachment?.(attachment, content);
    });
    assertIntact((await reader.readBytes(1)).length === 0, 'bytes follow the last frame');
    return manifest;
  });
}

/** Rejects a file that no password could open. */
export async function validateBackupHeader({ files }, uri) {
  await closeAfter(await files.openReader(uri), readHeader);
}

async function readHeader(reader) {
  return parseHeader(await reader.readBytes(HEADER_BYTES));
}

async function forEachAttachment(manifest, { signal, onProgress }, processAttachment) {
  const attachments = listAttachments(manifest);
  for (const [index, attachment] of attachments.entries()) {
    signal?.throwIfAborted();
    onProgress?.({ doneCount: index, totalCount: attachments.length });
    await processAttachment(attachment);
  }
  signal?.throwIfAborted();
}

function closeAfter(handle, operation) {
  return operation(handle).finally(() => handle.close());
}
