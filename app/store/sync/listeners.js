import { isAnyOf } from '@reduxjs/toolkit';

import { getRetryDelayMs } from '../../services/sync/backoff';
import { accountClosed } from '../actions';
import { pullChanges, refreshContent } from './pull';
import { flushQueue } from './push';
import {
  selectIsSyncDue,
  selectSyncFailureCount,
  syncFailed,
  syncRequested,
  syncStarted,
  syncSucceeded,
} from './slice';
import { selectNextMutation } from '../records/queueSlice';
import { selectIsSignedIn } from '../session/slice';

/** Runs one sync at a time whenever one is requested, and retries a failed one with backoff. */
export function startSyncing(startListening) {
  startListening({
    predicate: (action, state) => selectIsSignedIn(state) && selectIsSyncDue(state),
    async effect(action, { dispatch, getState, extra: { api } }) {
      const token = api.getToken();
      // The predicate's state predates any action that an earlier listener has just dispatched.
      if (!token || !selectIsSyncDue(getState())) return;
      dispatch(syncStarted());
      try {
        await dispatch(flushQueue());
        await dispatch(pullChanges());
        await dispatch(refreshContent());
        // A pull can release held mutations.
        if (selectNextMutation(getState())) dispatch(syncRequested());
        dispatch(syncSucceeded());
      } catch (error) {
        const hasSessionEnded = token !== api.getToken();
        if (!hasSessionEnded) dispatch(syncFailed({ code: error.code, message: error.message }));
      }
    },
  });

  startListening({
    actionCreator: syncFailed,
    async effect(action, { condition, dispatch, getState }) {
      const retryDelayMs = getRetryDelayMs(selectSyncFailureCount(getState()));
      const isSuperseded = await condition(
        isAnyOf(syncSucceeded, syncFailed, accountClosed),
        retryDelayMs,
      );
      if (!isSuperseded) dispatch(syncRequested());
    },
  });
}
