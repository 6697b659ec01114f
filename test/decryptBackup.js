/** Follows docs/backup-format.md with node:crypto alone, and shares no code with the app. */

import { createDecipheriv, pbkdf2Sync } from 'node:crypto';

export function decryptBackup(file, password) {
  const header = file.subarray(0, 36);
  const salt = header.subarray(12, 28);
  const key = pbkdf2Sync(password.normalize('NFC'), salt, header.readUInt32BE(28), 32, 'sha512');

  const plaintexts = [];
  for (let index = 0, offset = 36; index < header.readUInt32BE(32); index++) {
    const frame = file.subarray(offset + 4, offset + 4 + file.readUInt32BE(offset));
    offset += 4 + frame.length;
    const associatedData = Buffer.concat([header], 40);
    associatedData.writeUInt32BE(index, 36);
    const decipher = createDecipheriv('aes-256-gcm', key, frame.subarray(0, 12))
      .setAAD(associatedData)
      .setAuthTag(frame.subarray(-16));
    plaintexts.push(Buffer.concat([decipher.update(frame.subarray(12, -16)), decipher.final()]));
  }
  const [manifestJson, ...contents] = plaintexts;
  return { manifest: JSON.parse(manifestJson), contents };
}
