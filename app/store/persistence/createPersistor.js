import { diffTables, invalidateRows, selectPersistedTables } from './tables';
import { cacheWriteFinished } from '../device/slice';

/** Mirrors the store to the attached account cache, one write at a time. */
export function createPersistor(store) {
  /** @type {{ cache: object, storedTables: object } | null} */
  let target = null;
  let activeFlush = null;

  async function writeUntilCurrent() {
    while (target) {
      const currentTarget = target;
      const tables = selectPersistedTables(store.getState());
      const diffs = diffTables(currentTarget.storedTables, tables);
      if (diffs.length === 0) break;

      const isSuccess = await writeDiffs(currentTarget.cache, diffs).then(
        () => true,
        () => false,
      );
      // A failed write may have stored any part of its rows.
      currentTarget.storedTables = isSuccess ? tables : invalidateRows(tables, diffs);
      store.dispatch(cacheWriteFinished({ isSuccess }));
      if (!isSuccess) break;
    }
    activeFlush = null;
  }

  /** Resolves once the state is stored, or selectIsCacheWritable reports that it cannot be. */
  function flushWrites() {
    activeFlush ??= Promise.resolve().then(writeUntilCurrent);
    return activeFlush;
  }

  store.subscribe(flushWrites);

  return {
    flushWrites,
    attachCache(cache, storedTables) {
      target = { cache, storedTables };
    },
    async detachCache() {
      await flushWrites();
      target = null;
    },
  };
}

/**
 * A write of several rows is not atomic on iOS, so each step waits for those that it relies on. A
 * row is removed after its replacement is stored, and the account table, with the cursor, is last.
 */
async function writeDiffs(cache, diffs) {
  const accountDiff = diffs.find(({ tableName }) => tableName === 'account');
  for (const diff of diffs) {
    if (diff !== accountDiff) await cache.writeEntries(diff.changedEntries);
  }
  await cache.removeEntries(diffs.flatMap(({ removedKeys }) => removedKeys));
  if (accountDiff) await cache.writeEntries(accountDiff.changedEntries);
}
