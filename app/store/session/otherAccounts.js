/** An expired session leaves its account's data on the phone, for when it signs in again. */

import {
  eraseAccountCache,
  listCachedAccountIds,
  openAccountCache,
} from '../../services/storage/accountCache';
import { toTables } from '../persistence/tables';
import { isUnsentEdit } from '../records/queueSlice';
import { eraseNotifications } from '../reminders/thunks';

/**
 * Erases each cached account other than currentAccountId, unless it has unsent changes or files.
 * An account that cannot be read or erased is left for the next call.
 */
export function eraseOtherAccounts(currentAccountId) {
  return async (dispatch, getState, { adapters }) => {
    async function eraseIfObsolete(accountId) {
      const cache = await openAccountCache(adapters, accountId);
      if (hasUnsentData(toTables(await cache.readEntries()))) return;

      await dispatch(eraseNotifications());
      await adapters.files.eraseAccountFiles(accountId);
      // Last, because the next call finds an interrupted erasure by its cache.
      await eraseAccountCache(adapters, accountId);
    }

    const accountIds = await listCachedAccountIds(adapters);
    await Promise.allSettled(
      accountIds.filter((id) => id !== currentAccountId).map(eraseIfObsolete),
    );
  };
}

function hasUnsentData({ mutation = {}, upload = {} }) {
  return Object.values(mutation).some(isUnsentEdit) || Object.keys(upload).length > 0;
}
