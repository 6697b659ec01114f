import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { accountClosed, accountOpened } from '../actions';
import { connectivityChanged } from '../device/slice';
import { mutationQueued, mutationRetried } from '../records/queueSlice';
import { profileReceived } from '../session/slice';

const initialState = {
  isRequested: false,
  isRunning: false,
  isContentStale: true,
  failureCount: 0,
  /** @type {{ code: string } | null} */
  error: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncRequested(state) {
      state.isRequested = true;
    },
    /** Requests a sync that also checks for new content. */
    refreshRequested(state) {
      state.isRequested = true;
      state.isContentStale = true;
    },
    contentChecked(state) {
      state.isContentStale = false;
    },
    syncStarted(state) {
      state.isRequested = false;
      state.isRunning = true;
    },
    syncSucceeded(state) {
      state.isRunning = false;
      state.failureCount = 0;
      state.error = null;
    },
    syncFailed(state, { payload: error }) {
      state.isRunning = false;
      state.failureCount++;
      state.error = error;
    },
  },
  extraReducers(builder) {
    builder
      .addCase(accountClosed, () => initialState)
      .addCase(connectivityChanged, (state, { payload: isOnline }) => {
        state.isRequested ||= isOnline;
      })
      .addMatcher(
        isAnyOf(accountOpened, mutationQueued, mutationRetried, profileReceived),
        (state) => {
          state.isRequested = true;
        },
      );
  },
  selectors: {
    selectIsSyncDue: (state) => state.isRequested && !state.isRunning,
    selectIsSyncing: (state) => state.isRequested || state.isRunning,
    selectIsContentStale: (state) => state.isContentStale,
    selectSyncFailureCount: (state) => state.failureCount,
    selectSyncError: (state) => state.error,
  },
});

export const {
  syncRequested,
  refreshRequested,
  contentChecked,
  syncStarted,
  syncSucceeded,
  syncFailed,
} = syncSlice.actions;
export const {
  selectIsSyncDue,
  selectIsSyncing,
  selectIsContentStale,
  selectSyncFailureCount,
  selectSyncError,
} = syncSlice.selectors;
