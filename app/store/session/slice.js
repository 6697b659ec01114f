import { createSlice } from '@reduxjs/toolkit';

import { hasPremium } from '../../domain/premium';
import { accountClosed, accountOpened, pageReceived } from '../actions';
import { selectToday } from '../device/slice';

const initialState = {
  /** @type {'loading' | 'load_failed' | 'signed_out' | 'signed_in'} */
  status: 'loading',
  /** @type {import('../../services/api/schema').SchemaProfile | null} */
  profile: null,
  /** The server's clock minus the phone's. */
  clockOffsetMs: 0,
  /** The error code with which the server ended the previous session. */
  endCode: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionLoadFailed(state) {
      state.status = 'load_failed';
    },
    clockOffsetMeasured(state, { payload }) {
      state.clockOffsetMs = payload;
    },
    profileReceived(state, { payload }) {
      state.profile = payload;
    },
  },
  extraReducers(builder) {
    builder
      .addCase(accountOpened, (state, { payload }) => {
        const { profile, clockOffsetMs = 0 } = payload.account;
        return { ...initialState, status: 'signed_in', profile, clockOffsetMs };
      })
      .addCase(accountClosed, (state, { payload = null }) => ({
        ...initialState,
        status: 'signed_out',
        endCode: payload,
      }))
      .addCase(pageReceived, (state, { payload }) => {
        // Assigning each field keeps the identity of an unchanged profile.
        Object.assign(state.profile, payload.profile);
        state.clockOffsetMs = payload.clockOffsetMs;
      });
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectIsSignedIn: (state) => state.status === 'signed_in',
    selectSessionEndCode: (state) => state.endCode,
    selectProfile: (state) => state.profile,
    selectClockOffsetMs: (state) => state.clockOffsetMs,
  },
});

export const { sessionLoadFailed, clockOffsetMeasured, profileReceived } = sessionSlice.actions;
export const {
  selectSessionStatus,
  selectIsSignedIn,
  selectSessionEndCode,
  selectProfile,
  selectClockOffsetMs,
} = sessionSlice.selectors;

export function selectIsPremium(state) {
  const profile = selectProfile(state);
  return profile !== null && hasPremium(profile, selectToday(state));
}
