import { deleteSession, requestCode, verifyCode } from '../../services/api/auth';
import { eraseAccountCache, openAccountCache } from '../../services/storage/accountCache';
import {
  deleteCredentials,
  loadCredentials,
  saveCredentials,
} from '../../services/storage/credentials';
import { accountClosed, accountOpened } from '../actions';
import { toTables } from '../persistence/tables';
import { queryApi } from '../queryApi';
import { selectProfile, sessionLoadFailed } from './slice';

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
    await saveCredentials(adapters, credentials);
    await dispatch(openAccount(credentials, profile));
  };
}

/** Ends the session and erases the account's data from the phone, unsent changes included. */
export function signOut() {
  return async (dispatch, getState, { api }) => {
    // Signing out must work offline. A session that is not revoked expires when idle.
    deleteSession(api).catch(() => {});
    await dispatch(closeAccount({ shouldErase: true }));
  };
}

/** An expired session keeps its cache and queue until the same account signs in again. */
export function handleUnauthorized({ code }) {
  return closeAccount({ shouldErase: code === 'account_deleted', endCode: code });
}

function openAccount({ token, accountId }, currentProfile) {
  return async (dispatch, getState, { adapters, api, persistor }) => {
    const cache = await openAccountCache(adapters, accountId);
    const tables = toTables(await cache.readEntries());
    const profile = currentProfile ?? tables.account?.profile;
    // The iOS keychain survives a reinstall, which must not sign the user in.
    if (!profile) return dispatch(closeAccount({ shouldErase: true }));

    api.setToken(token);
    persistor.attachCache(cache, tables);
    dispatch(accountOpened({ ...tables, account: { ...tables.account, profile } }));
  };
}

function closeAccount({ shouldErase, endCode }) {
  return async (dispatch, getState, { adapters, api, persistor }) => {
    api.setToken(null);
    try {
      const accountId =
        selectProfile(getState())?.id ?? (await loadCredentials(adapters))?.accountId;
      await persistor.detachCache();
      if (shouldErase) await eraseAccountCache(adapters, accountId);
      await deleteCredentials(adapters);
    } finally {
      dispatch(accountClosed(endCode));
      dispatch(queryApi.util.resetApiState());
    }
  };
}
