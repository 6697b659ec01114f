/**
 * A record with its type, id and updatedAt, or a tombstone: those three and `deleted: true`.
 *
 * @typedef {import('./schema').SchemaVersionedRecord
 *   | (import('./schema').SchemaRecordVersion & { deleted: true })} Change
 */

/** @returns {Promise<import('./schema').SchemaSyncPage>} */
export function fetchSyncPage(api, cursor, revisionId) {
  return api.fetchJson({
    url: '/sync',
    params: { since: cursor, revisionId },
    isExpectedResponse: hasServerTime,
  });
}

export async function fetchServerTime(api) {
  const health = await api.fetchJson({ url: '/health', isExpectedResponse: hasServerTime });
  return health.serverTime;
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
  return sendWrite(api, {
    method: 'PUT',
    url: `/records/${record.type}/${record.id}`,
    data: record,
  });
}

async function deleteRecord(api, tombstone) {
  const { type, id, updatedAt } = tombstone;
  try {
    await sendWrite(api, {
      method: 'DELETE',
      url: `/records/${type}/${id}`,
      params: { updatedAt },
    });
  } catch (error) {
    if (error.code !== 'not_found') throw error;
    // A batch stores the tombstone of an unknown record, which stops a copy that arrives later.
    await postBatch(api, [tombstone]);
  }
}

function postBatch(api, changes) {
  const records = changes.filter((change) => !change.deleted);
  const tombstones = changes
    .filter((change) => change.deleted)
    .map(({ type, id, updatedAt }) => ({ type, id, updatedAt }));
  return sendWrite(api, { method: 'POST', url: '/records/batch', data: { records, tombstones } });
}

function sendWrite(api, config) {
  return api.sendRequest({
    ...config,
    isExpectedResponse: ({ data }) => Number.isInteger(data?.revision),
  });
}

function hasServerTime({ data }) {
  return typeof data?.serverTime === 'string';
}
