/**
 * The persisted state is a set of tables, { [tableName]: { [rowId]: value } }. Each row is one
 * cache entry with the key `tableName/rowId`, so that an edit rewrites only its own row.
 */

/** Rows are written in this order: the cursor is never stored before the records that it covers. */
export function selectPersistedTables({
  records,
  queue,
  attachments,
  session,
  content,
  appLock,
  reminders,
}) {
  return {
    ...Object.fromEntries(
      Object.entries(records.confirmed).map(([type, rows]) => [`record.${type}`, rows]),
    ),
    mutation: Object.fromEntries(queue.map((mutation) => [mutation.id, mutation])),
    phone: { isAppLockEnabled: appLock.isEnabled, rationaleStatus: reminders.rationaleStatus },
    upload: attachments.uploads,
    account: {
      profile: session.profile,
      clockOffsetMs: session.clockOffsetMs,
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

/** Compares rows by identity, which immutable state makes exact. */
export function diffTables(previousTables, nextTables) {
  const changedEntries = [];
  const removedKeys = [];
  for (const tableName of Object.keys({ ...nextTables, ...previousTables })) {
    const previousRows = previousTables[tableName] ?? {};
    const nextRows = nextTables[tableName] ?? {};
    if (previousRows === nextRows) continue;

    for (const [rowId, value] of Object.entries(nextRows)) {
      if (value !== previousRows[rowId]) changedEntries.push([`${tableName}/${rowId}`, value]);
    }
    for (const rowId of Object.keys(previousRows)) {
      if (!(rowId in nextRows)) removedKeys.push(`${tableName}/${rowId}`);
    }
  }
  return { changedEntries, removedKeys };
}
