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
import { selectIsSignedIn } from '../session/slice';

/** Runs one sync at a time whenever one is requested, and retries a failed one with backoff. */
export function startSyncing(startListening) {
  startListening({
    predicate: (action, state) => selectIsSignedIn(state) && selectIsSyncDue(state),
    async effect(action, { dispatch, getState }) {
      // The predicate's state predates any action that an earlier listener has just dispatched.
      if (!selectIsSyncDue(getState())) return;
      dispatch(syncStarted());
      try {
        await dispatch(flushQueue());
        await dispatch(pullChanges());
        await dispatch(refreshContent());
        dispatch(syncSucceeded());
      } catch (error) {
        const hasSessionEnded = error.code === 'cancelled' || error.status === 401;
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
