import { createSlice } from '@reduxjs/toolkit';
import { formatISO } from 'date-fns/formatISO';

/** Facts about the phone, which outlast a session. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: { today: null, isOnline: true, isCacheWritable: true },
  reducers: {
    todayChanged: {
      prepare: (nowMs) => ({ payload: formatISO(nowMs, { representation: 'date' }) }),
      reducer(state, { payload }) {
        state.today = payload;
      },
    },
    connectivityChanged(state, { payload }) {
      state.isOnline = payload;
    },
    cacheWriteFinished(state, { payload }) {
      state.isCacheWritable = payload.isSuccess;
    },
  },
  selectors: {
    selectToday: (state) => state.today,
    selectIsOnline: (state) => state.isOnline,
    selectIsCacheWritable: (state) => state.isCacheWritable,
  },
});

export const { todayChanged, connectivityChanged, cacheWriteFinished } = deviceSlice.actions;
export const { selectToday, selectIsOnline, selectIsCacheWritable } = deviceSlice.selectors;
