import { createSlice } from '@reduxjs/toolkit';

import { accountClosed, accountOpened } from '../actions';

/** lastBackupDate is the day on which this phone last saved or shared a backup of the account. */
const initialState = { lastBackupDate: null };

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    backupExported: (state, { payload: today }) => ({ lastBackupDate: today }),
  },
  extraReducers(builder) {
    builder
      .addCase(accountOpened, (state, { payload }) => payload.account.backup ?? initialState)
      .addCase(accountClosed, () => initialState);
  },
  selectors: { selectLastBackupDate: (state) => state.lastBackupDate },
});

export const { backupExported } = backupSlice.actions;
export const { selectLastBackupDate } = backupSlice.selectors;
