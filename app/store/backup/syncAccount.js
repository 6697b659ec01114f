import { addListener } from '@reduxjs/toolkit';

import { AppError } from '../../services/AppError';
import { selectUnsentDescription, selectUploads } from '../attachments/selectors';
import { selectUploadFailureCount } from '../attachments/slice';
import { selectIsOnline } from '../device/slice';
import { refreshRequested, selectIsSyncing, selectSyncError } from '../sync/slice';

/** Sends the queued changes and files and pulls. Rejects unless phone and server then agree. */
export function syncAccount(signal) {
  return async (dispatch, getState) => {
    const initialFailureCount = selectUploadFailureCount(getState());
    const isUploading = (state) =>
      selectIsOnline(state) &&
      selectUploadFailureCount(state) <= initialFailureCount &&
      selectUploads(state).some(({ errorCode }) => !errorCode);

    dispatch(refreshRequested());
    await dispatch(waitForState((state) => !selectIsSyncing(state) && !isUploading(state), signal));

    const syncError = selectSyncError(getState());
    if (syncError) throw new AppError(syncError.code, syncError.message);
    const unsentDescription = selectUnsentDescription(getState());
    if (unsentDescription)
      throw new AppError('unsent_changes', `the server lacks ${unsentDescription}`);
  };
}

function waitForState(isExpectedState, signal) {
  return (dispatch) =>
    new Promise((resolve, reject) => {
      signal?.throwIfAborted();
      signal?.addEventListener('abort', () => reject(signal.reason));
      dispatch(
        addListener({
          predicate: (action, state) => isExpectedState(state),
          effect(action, { getState, unsubscribe }) {
            // The predicate's state predates any action that an earlier listener has just dispatched.
            if (!isExpectedState(getState())) return;
            unsubscribe();
            resolve();
          },
        }),
      );
    });
}
