import { diffTables, selectPersistedTables } from './tables';
import { cacheWriteFinished } from '../device/slice';

/** Mirrors the store to the attached account cache, one write at a time. */
export function createPersistor(store) {
  let cache = null;
  let storedTables = {};
  let activeFlush = null;

  async function writeUntilCurrent() {
    while (cache) {
      const tables = selectPersistedTables(store.getState());
      const { changedEntries, removedKeys } = diffTables(storedTables, tables);
      if (changedEntries.length === 0 && removedKeys.length === 0) break;
      try {
        // A sent mutation is removed only after the records that confirm it are stored.
        await cache.writeEntries(changedEntries);
        await cache.removeEntries(removedKeys);
        storedTables = tables;
        store.dispatch(cacheWriteFinished({ isSuccess: true }));
      } catch {
        store.dispatch(cacheWriteFinished({ isSuccess: false }));
        break;
      }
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
    attachCache(accountCache, tables) {
      cache = accountCache;
      storedTables = tables;
    },
    async detachCache() {
      await flushWrites();
      cache = null;
    },
  };
}
