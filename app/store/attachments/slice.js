import { createSlice } from '@reduxjs/toolkit';

import { accountClosed, accountOpened } from '../actions';
import { connectivityChanged } from '../device/slice';
import { refreshRequested } from '../sync/slice';

/**
 * An attachment whose content the server does not have yet, so it has no storageKey.
 *
 * @typedef {object} Upload
 * @property {Omit<import('../../services/api/schema').SchemaAttachment, 'storageKey'>} attachment
 * @property {string | null} errorCode The cause of a refusal, which waits for the user's decision.
 */

const initialState = {
  /** @type {Record<string, Upload>} The persisted upload queue, by attachment id. */
  uploads: {},
  /** @type {{ id: string, percent: number } | null} */
  progress: null,
  isFlushRequested: false,
  isFlushing: false,
  failureCount: 0,
  /** The attachments whose content is on this phone. */
  localIds: {},
  /** The persisted { id, title } of the requirement that an open camera or photo picker is for. */
  photoRequirement: null,
  /** The { fileName, reason } of each recovered photo that was not attached. */
  photoRefusals: [],
};

export const attachmentsSlice = createSlice({
  name: 'attachments',
  initialState,
  reducers: {
    uploadQueued(state, { payload: attachment }) {
      state.uploads[attachment.id] = { attachment, errorCode: null };
      state.localIds[attachment.id] = true;
      state.isFlushRequested = true;
    },
    uploadEdited(state, { payload: { id, fields } }) {
      if (state.uploads[id]) Object.assign(state.uploads[id].attachment, fields);
    },
    uploadRefused(state, { payload: { id, errorCode } }) {
      if (state.uploads[id]) state.uploads[id].errorCode = errorCode;
    },
    uploadRemoved(state, { payload: id }) {
      delete state.uploads[id];
    },
    uploadProgressed(state, { payload }) {
      state.progress = payload;
    },
    flushRequested(state) {
      state.isFlushRequested = true;
    },
    flushStarted(state) {
      state.isFlushRequested = false;
      state.isFlushing = true;
    },
    flushFinished(state, { payload: { isSuccess } }) {
      state.isFlushing = false;
      state.progress = null;
      state.failureCount = isSuccess ? 0 : state.failureCount + 1;
    },
    localFilesFound(state, { payload: ids }) {
      for (const id of ids) state.localIds[id] = true;
    },
    localFileDeleted(state, { payload: id }) {
      delete state.localIds[id];
    },
    photoPickerOpened(state, { payload: requirement }) {
      state.photoRequirement = requirement;
    },
    photoPickerClosed(state) {
      state.photoRequirement = null;
    },
    photosRefused(state, { payload: refusals }) {
      state.photoRefusals = refusals;
    },
    photoRefusalDismissed(state, { payload: index }) {
      state.photoRefusals.splice(index, 1);
    },
  },
  extraReducers(builder) {
    builder
      .addCase(accountOpened, (state, { payload }) => ({
        ...initialState,
        uploads: payload.upload ?? {},
        photoRequirement: payload.picker?.requirement ?? null,
        isFlushRequested: true,
      }))
      .addCase(accountClosed, () => initialState)
      .addCase(connectivityChanged, (state, { payload: isOnline }) => {
        state.isFlushRequested ||= isOnline;
      })
      .addCase(refreshRequested, (state) => {
        state.isFlushRequested = true;
      });
  },
  selectors: {
    selectUploadsById: (state) => state.uploads,
    selectUpload: (state, id) => state.uploads[id],
    /** Returns null unless the attachment is being sent now. */
    selectUploadPercent: ({ progress }, id) => (progress?.id === id ? progress.percent : null),
    selectIsFlushDue: (state) => state.isFlushRequested && !state.isFlushing,
    selectUploadFailureCount: (state) => state.failureCount,
    selectHasLocalFile: (state, id) => id in state.localIds,
    selectPhotoRequirement: (state) => state.photoRequirement,
    selectPhotoRefusals: (state) => state.photoRefusals,
  },
});

export const {
  uploadQueued,
  uploadEdited,
  uploadRefused,
  uploadRemoved,
  uploadProgressed,
  flushRequested,
  flushStarted,
  flushFinished,
  localFilesFound,
  localFileDeleted,
  photoPickerOpened,
  photoPickerClosed,
  photosRefused,
  photoRefusalDismissed,
} = attachmentsSlice.actions;
export const {
  selectUploadsById,
  selectUpload,
  selectUploadPercent,
  selectIsFlushDue,
  selectUploadFailureCount,
  selectHasLocalFile,
  selectPhotoRequirement,
  selectPhotoRefusals,
} = attachmentsSlice.selectors;
