import { createSlice } from '@reduxjs/toolkit';

import { accountClosed } from '../actions';

const initialState = { celebratedBadge: null };

export const badgesSlice = createSlice({
  name: 'badges',
  initialState,
  reducers: {
    celebrationStarted: (state, { payload }) => ({ celebratedBadge: payload }),
    celebrationEnded: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(accountClosed, () => initialState),
  selectors: { selectCelebratedBadge: (state) => state.celebratedBadge },
});

export const { celebrationStarted, celebrationEnded } = badgesSlice.actions;
export const { selectCelebratedBadge } = badgesSlice.selectors;
