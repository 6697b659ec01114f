import { NIL, v5 as createUuidV5 } from 'uuid';

import { createHttpError } from './server-fake';

export const PDF_FILE = { fileName: 'Passport.pdf', content: Buffer.from('%PDF-1.7 passport') };
export const JPEG_CONTENT = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

/** Adds the attachment routes to a server fake. Returns the stored contents by storage key. */
export function addAttachmentRoutes(server) {
  const contents = new Map();

  server.setHandler('POST /attachments', ({ body }) => {
    const storageKey = createUuidV5(body, NIL);
    contents.set(storageKey, body);
    return { storageKey };
  });
  server.setHandler('GET /attachments/{id}', ({ pathParams }) => {
    const attachment = server.listRecords('attachment').find(({ id }) => id === pathParams.id);
    if (!attachment) throw createHttpError(404, 'not_found');
    return contents.get(attachment.storageKey);
  });
  return contents;
}
