import { createSlice } from '@reduxjs/toolkit';

import { getNextFireDate } from '../../services/notifications/fireTime';
import { accountOpened } from '../actions';

/** This phone's side of reminders. The reminders and their settings are synced records. */
export const remindersSlice = createSlice({
  name: 'reminders',
  initialState: {
    localTime: { nextFireDate: null, timezoneOffsetMinutes: 0 },
    /** @type {import('../../adapters/notifications').NotificationPermission | null} */
    permission: null,
    /** @type {'pending' | 'postponed' | 'accepted'} The sheet that precedes the system's prompt. */
    rationaleStatus: 'pending',
    hasSchedulingFailed: false,
  },
  reducers: {
    localTimeChecked: {
      prepare: (nowMs) => ({
        payload: {
          nextFireDate: getNextFireDate(nowMs),
          timezoneOffsetMinutes: new Date(nowMs).getTimezoneOffset(),
        },
      }),
      reducer(state, { payload }) {
        // Assigning each field keeps the identity of an unchanged localTime.
        Object.assign(state.localTime, payload);
      },
    },
    permissionChecked(state, { payload }) {
      state.permission = payload;
    },
    rationaleAnswered(state, { payload }) {
      state.rationaleStatus = payload;
    },
    schedulingFinished(state, { payload }) {
      state.hasSchedulingFailed = !payload.isSuccess;
    },
  },
  extraReducers(builder) {
    builder.addCase(accountOpened, (state, { payload }) => {
      state.rationaleStatus = payload.phone?.rationaleStatus ?? 'pending';
    });
  },
  selectors: {
    selectLocalTime: (state) => state.localTime,
    selectNotificationPermission: (state) => state.permission,
    selectRationaleStatus: (state) => state.rationaleStatus,
    selectHasSchedulingFailed: (state) => state.hasSchedulingFailed,
  },
});

export const { localTimeChecked, permissionChecked, rationaleAnswered, schedulingFinished } =
  remindersSlice.actions;
export const {
  selectLocalTime,
  selectNotificationPermission,
  selectRationaleStatus,
  selectHasSchedulingFailed,
} = remindersSlice.selectors;
