import { createSelector, createSlice } from '@reduxjs/toolkit';

import { formatContent } from '../../domain/formatContent';
import { accountClosed, accountOpened } from '../actions';

const initialState = { body: null, etag: null };

export const contentSlice = createSlice({
  name: 'content',
  initialState,
  reducers: {
    contentReceived: (state, { payload }) => payload,
  },
  extraReducers(builder) {
    builder
      .addCase(accountOpened, (state, { payload }) => payload.account.content ?? initialState)
      .addCase(accountClosed, () => initialState);
  },
  selectors: {
    selectContent: createSelector([(state) => state.body], (body) => body && formatContent(body)),
    selectContentEtag: (state) => state.etag,
  },
});

export const { contentReceived } = contentSlice.actions;
export const { selectContent, selectContentEtag } = contentSlice.selectors;
