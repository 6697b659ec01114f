import { createSlice } from '@reduxjs/toolkit';

import { accountClosed, accountOpened, pageReceived } from '../actions';
import { getRecordTables } from '../persistence/tables';

const initialState = {
  /** The server's records and tombstones, by type and id. Only a sync page changes them. */
  confirmed: {},
  /** isComplete is false until the first sync has reached its last page. */
  position: { cursor: 0, isComplete: false },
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
      }))
      .addCase(accountClosed, () => initialState)
      .addCase(pageReceived, (state, { payload }) => {
        for (const change of payload.changes) {
          state.confirmed[change.type] ??= {};
          state.confirmed[change.type][change.id] = change;
        }
        state.position.cursor = payload.cursor;
        state.position.isComplete ||= !payload.hasMore;
      });
  },
  selectors: {
    selectCursor: (state) => state.position.cursor,
    selectHasSynced: (state) => state.position.isComplete,
    selectConfirmedTables: (state) => state.confirmed,
  },
});

export const { selectCursor, selectHasSynced, selectConfirmedTables } = recordsSlice.selectors;
