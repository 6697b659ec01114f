import { createSlice } from '@reduxjs/toolkit';

import { accountClosed, accountOpened } from '../actions';

const initialState = {
  /** Kept in this phone's cache and never synced. */
  isEnabled: false,
  /** @type {'unlocked' | 'locked' | 'locked_at_startup'} */
  status: 'unlocked',
};

export const appLockSlice = createSlice({
  name: 'appLock',
  initialState,
  reducers: {
    appLockToggled: (state, { payload: isEnabled }) => ({ isEnabled, status: 'unlocked' }),
    appLocked(state) {
      state.status = 'locked';
    },
    appUnmounted(state) {
      if (state.isEnabled) state.status = 'locked_at_startup';
    },
    appUnlocked(state) {
      state.status = 'unlocked';
    },
  },
  extraReducers(builder) {
    builder
      .addCase(accountOpened, (state, { payload }) =>
        payload.phone?.isAppLockEnabled
          ? { isEnabled: true, status: 'locked_at_startup' }
          : initialState,
      )
      .addCase(accountClosed, () => initialState);
  },
  selectors: {
    selectIsAppLockEnabled: (state) => state.isEnabled,
    selectIsAppLocked: (state) => state.status !== 'unlocked',
    selectIsLockedAtStartup: (state) => state.status === 'locked_at_startup',
  },
});

export const { appLockToggled, appLocked, appUnmounted, appUnlocked } = appLockSlice.actions;
export const { selectIsAppLockEnabled, selectIsAppLocked, selectIsLockedAtStartup } =
  appLockSlice.selectors;
