/**
 * The persisted state is a set of tables, { [tableName]: { [rowId]: value } }. Each row is one
 * cache entry with the key `tableName/rowId`, so that an edit rewrites only its own row.
 */

/**
 * Tables are written in this order. After a crash, revisionId is then never older than a stored
 * record, the cursor is never newer, and a record that moves to the queue is in at least one table.
 */
export function selectPersistedTables({
  records,
  queue,
  attachments,
  backup,
  session,
  content,
  appLock,
  reminders,
}) {
  return {
    history: { revisionId: records.revisionId },
    mutation: Object.fromEntries(queue.map((mutation) => [mutation.id, mutation])),
    ...Object.fromEntries(
      Object.entries(records.confirmed).map(([type, rows]) => [`record.${type}`, rows]),
    ),
    phone: { isAppLockEnabled: appLock.isEnabled, rationaleStatus: reminders.rationaleStatus },
    upload: attachments.uploads,
    picker: { requirement: attachments.photoRequirement },
    account: {
      profile: session.profile,
      clockOffsetMs: session.clockOffsetMs,
      backup,
      content,
      position: records.position,
    },
  };
}

/** Returns the confirmed records of tables, by type and id. */
export function getRecordTables(tables) {
  const entries = Object.entries(tables).filter(([tableName]) => tableName.startsWith('record.'));
  return Object.fromEntries(entries.map(([tableName, rows]) => [tableName.split('.')[1], rows]));
}

export function toTables(entries) {
  const tables = {};
  for (const [key, value] of entries) {
    const [tableName, rowId] = key.split('/');
    tables[tableName] ??= {};
    tables[tableName][rowId] = value;
  }
  return tables;
}

/** Returns a diff for each table that changed. Immutable state lets rows be compared by identity. */
export function diffTables(previousTables, nextTables) {
  return Object.keys({ ...nextTables, ...previousTables })
    .filter((tableName) => previousTables[tableName] !== nextTables[tableName])
    .map((tableName) => diffRows(tableName, previousTables[tableName], nextTables[tableName]))
    .filter(({ changedEntries, removedKeys }) => changedEntries.length + removedKeys.length > 0);
}

/** Gives each row in diffs a value that equals no other, so the next diff writes or removes it. */
export function invalidateRows(tables, diffs) {
  const invalidatedTables = { ...tables };
  for (const { tableName, changedEntries, removedKeys } of diffs) {
    const keys = [...changedEntries.map(([key]) => key), ...removedKeys];
    const unknownRows = toTables(keys.map((key) => [key, Symbol('unknown')]))[tableName];
    invalidatedTables[tableName] = { ...tables[tableName], ...unknownRows };
  }
  return invalidatedTables;
}

function diffRows(tableName, previousRows = {}, nextRows = {}) {
  return {
    tableName,
    changedEntries: Object.keys(nextRows)
      .filter((rowId) => nextRows[rowId] !== previousRows[rowId])
      .map((rowId) => [`${tableName}/${rowId}`, nextRows[rowId]]),
    removedKeys: Object.keys(previousRows)
      .filter((rowId) => !(rowId in nextRows))
      .map((rowId) => `${tableName}/${rowId}`),
  };
}
