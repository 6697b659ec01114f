import { createSlice } from '@reduxjs/toolkit';

import { accountClosed, accountOpened } from '../actions';

const initialState = {
  /** The day on which this phone last saved a backup or opened the share sheet with one. */
  lastBackupDate: null,
  /** The day on which it last saved one. The share sheet does not report if it was dismissed. */
  lastSavedDate: null,
};

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    backupOffered: (state, { payload: today }) => ({ ...state, lastBackupDate: today }),
    backupSaved: (state, { payload: today }) => ({ lastBackupDate: today, lastSavedDate: today }),
  },
  extraReducers(builder) {
    builder
      .addCase(accountOpened, (state, { payload }) => payload.account.backup ?? initialState)
      .addCase(accountClosed, () => initialState);
  },
  selectors: {
    selectLastBackupDate: (state) => state.lastBackupDate,
    selectIsLastBackupUnconfirmed: ({ lastBackupDate, lastSavedDate }) =>
      lastBackupDate !== null && lastBackupDate !== lastSavedDate,
  },
});

export const { backupOffered, backupSaved } = backupSlice.actions;
export const { selectLastBackupDate, selectIsLastBackupUnconfirmed } = backupSlice.selectors;
