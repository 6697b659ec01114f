import { createSlice } from '@reduxjs/toolkit';

import { accountClosed, accountOpened, pageReceived } from '../actions';
import { getRecordTables } from '../persistence/tables';

const initialState = {
  /** The server's records and tombstones, by type and id. Only a sync page changes them. */
  confirmed: {},
  /** isComplete is false until the first sync has reached its last page. */
  position: { cursor: 0, isComplete: false },
  /** The latest server revision that confirmed can reflect. A restored database refuses it. */
  revisionId: null,
};

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {},
  extraReducers(builder) {
    builder
      .addCase(accountOpened, (state, { payload }) => ({
        confirmed: getRecordTables(payload),
        position: payload.account.position ?? initialState.position,
        revisionId: payload.history?.revisionId ?? null,
      }))
      .addCase(accountClosed, () => initialState)
      .addCase(pageReceived, (state, { payload }) => {
        if (payload.isSnapshot) state.confirmed = {};
        for (const change of payload.changes) {
          state.confirmed[change.type] ??= {};
          state.confirmed[change.type][change.id] = change;
        }
        state.revisionId = payload.revisionId ?? null;
        state.position.cursor = payload.cursor;
        state.position.isComplete ||= !payload.hasMore;
      });
  },
  selectors: {
    selectCursor: (state) => state.position.cursor,
    selectRevisionId: (state) => state.revisionId,
    selectHasSynced: (state) => state.position.isComplete,
    selectConfirmedTables: (state) => state.confirmed,
  },
});

export const { selectCursor, selectRevisionId, selectHasSynced, selectConfirmedTables } =
  recordsSlice.selectors;
