/**
 * A record with its type, id and updatedAt, or a tombstone: those three and `deleted: true`.
 *
 * @typedef {import('./schema').SchemaVersionedRecord
 *   | (import('./schema').SchemaRecordVersion & { deleted: true })} Change
 */

export const MAX_BATCH_RECORDS = 5000;

/** @returns {Promise<import('./schema').SchemaSyncPage>} */
export function fetchSyncPage(api, cursor) {
  return api.fetchJson({ url: '/sync', params: { since: cursor } });
}

/**
 * Writes changes in one transaction.
 *
 * @param {Change[]} changes
 */
export async function sendChanges(api, changes) {
  if (changes.length > 1) return postBatch(api, changes);
  const [change] = changes;
  return change.deleted ? deleteRecord(api, change) : putRecord(api, change);
}

function putRecord(api, record) {
  return api.sendRequest({
    method: 'PUT',
    url: `/records/${record.type}/${record.id}`,
    data: record,
  });
}

async function deleteRecord(api, { type, id, updatedAt }) {
  try {
    await api.sendRequest({
      method: 'DELETE',
      url: `/records/${type}/${id}`,
      params: { updatedAt },
    });
  } catch (error) {
    // The server never stored the record, which is the requested outcome.
    if (error.code !== 'not_found') throw error;
  }
}

function postBatch(api, changes) {
  const records = changes.filter((change) => !change.deleted);
  const tombstones = changes
    .filter((change) => change.deleted)
    .map(({ type, id, updatedAt }) => ({ type, id, updatedAt }));
  return api.sendRequest({ method: 'POST', url: '/records/batch', data: { records, tombstones } });
}
