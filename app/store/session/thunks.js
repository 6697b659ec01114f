import { requestAccountDeletion } from '../../services/api/account';
import { deleteSession, requestCode, verifyCode } from '../../services/api/auth';
import { eraseAccountCache, openAccountCache } from '../../services/storage/accountCache';
import {
  deleteCredentials,
  loadCredentials,
  saveCredentials,
} from '../../services/storage/credentials';
import { accountClosed, accountOpened } from '../actions';
import { selectIsCacheWritable } from '../device/slice';
import { toTables } from '../persistence/tables';
import { queryApi } from '../queryApi';
import { eraseOtherAccounts } from './otherAccounts';
import { selectProfile, sessionLoadFailed } from './slice';
import { eraseNotifications } from '../reminders/thunks';

/** Opens the last session from the cache, without a request. */
export function restoreSession() {
  return async (dispatch, getState, { adapters }) => {
    try {
      const credentials = await loadCredentials(adapters);
      await dispatch(credentials ? openAccount(credentials) : accountClosed());
    } catch {
      dispatch(sessionLoadFailed());
    }
  };
}

export function requestSignInCode(email) {
  return async (dispatch, getState, { api }) => {
    await requestCode(api, email);
  };
}

export function signIn({ email, code }) {
  return async (dispatch, getState, { adapters, api }) => {
    const { token, profile } = await verifyCode(api, { email, code });
    const credentials = { token, accountId: profile.id };
    await dispatch(eraseOtherAccounts(profile.id));
    await saveCredentials(adapters, credentials);
    await dispatch(openAccount(credentials, profile));
  };
}

/** Ends the session and erases the account's data from the phone, unsent changes included. */
export function signOut() {
  return async (dispatch, getState, { api }) => {
    // Signing out must work offline. A session that is not revoked expires when idle.
    deleteSession(api).catch(() => {});
    await dispatch(eraseAccount());
  };
}

/** Deletes the account on the server, and then its data on the phone. */
export function deleteAccount() {
  return async (dispatch, getState, { api }) => {
    try {
      await requestAccountDeletion(api);
    } catch (error) {
      // Another request can learn of the deletion first, and close the account.
      if (!api.getToken()) return;
      throw error;
    }
    await dispatch(eraseAccount('account_deleted'));
  };
}

export function handleUnauthorized({ code }) {
  return code === 'account_deleted' ? eraseAccount(code) : suspendAccount(code);
}

function openAccount({ token, accountId }, currentProfile) {
  return async (dispatch, getState, { adapters, api, persistor }) => {
    const cache = await openAccountCache(adapters, accountId);
    const tables = toTables(await cache.readEntries());
    const profile = currentProfile ?? tables.account?.profile;
    // The iOS keychain survives a reinstall, which must not sign the user in.
    if (!profile) return dispatch(eraseAccount());

    api.setToken(token);
    persistor.attachCache(cache, tables);
    dispatch(accountOpened({ ...tables, account: { ...tables.account, profile } }));
  };
}

/** Keeps the cache and its queue until the same account signs in again. */
function suspendAccount(endCode) {
  return async (dispatch, getState, { adapters, api, persistor }) => {
    // Closing would drop the changes that are only in memory. The next request is refused again.
    if (!selectIsCacheWritable(getState())) return;
    api.setToken(null);
    try {
      await deleteCredentials(adapters);
    } finally {
      await persistor.detachCache();
      dispatch(closeAccount(endCode));
    }
  };
}

function eraseAccount(endCode) {
  return async (dispatch, getState, { adapters, api, persistor }) => {
    api.setToken(null);
    try {
      const accountId =
        selectProfile(getState())?.id ?? (await loadCredentials(adapters))?.accountId;
      await persistor.detachCache();
      await eraseAccountCache(adapters, accountId);
      await Promise.all([
        dispatch(eraseNotifications()),
        adapters.files.eraseAccountFiles(accountId),
        adapters.files.eraseTemporaryFiles(),
      ]);
      // Last, because credentials without a cache make the next start finish an interrupted erasure.
      await deleteCredentials(adapters);
    } finally {
      dispatch(closeAccount(endCode));
    }
  };
}

function closeAccount(endCode) {
  return (dispatch) => {
    dispatch(accountClosed(endCode));
    dispatch(queryApi.util.resetApiState());
  };
}
