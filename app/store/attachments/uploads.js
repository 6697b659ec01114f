import { isAnyOf } from '@reduxjs/toolkit';

import { selectUploads } from './selectors';
import {
  flushFinished,
  flushRequested,
  flushStarted,
  localFilesFound,
  selectHasLocalFile,
  selectIsFlushDue,
  selectUpload,
  selectUploadFailureCount,
  selectUploadPercent,
  uploadProgressed,
  uploadQueued,
  uploadRefused,
  uploadRemoved,
} from './slice';
import { uploadAttachment } from '../../services/attachmentFiles';
import { getRetryDelayMs } from '../../services/sync/backoff';
import { accountClosed } from '../actions';
import { selectIsOnline } from '../device/slice';
import { mutationRefused, selectHeldMutations } from '../records/queueSlice';
import { selectLatestVersion } from '../records/selectors';
import { saveRecord } from '../records/thunks';
import { selectIsSignedIn, selectProfile } from '../session/slice';

/** Sends the queued files one at a time, apart from the sync, so that no edit waits for a file. */
export function startUploading(startListening) {
  startListening({
    predicate: (action, state) =>
      selectIsFlushDue(state) && selectIsSignedIn(state) && selectIsOnline(state),
    effect: (action, { dispatch }) => dispatch(flushUploads()),
  });

  startListening({
    predicate: (action) => flushFinished.match(action) && !action.payload.isSuccess,
    async effect(action, { condition, dispatch, getState }) {
      const delayMs = getRetryDelayMs(selectUploadFailureCount(getState()));
      const isSuperseded = await condition(isAnyOf(flushStarted, accountClosed), delayMs);
      if (!isSuperseded) dispatch(flushRequested());
    },
  });

  startListening({
    // After a restart, the refusal can precede the scan that finds the file.
    matcher: isAnyOf(mutationRefused, localFilesFound),
    effect: (action, { dispatch }) => dispatch(requeueCollectedUploads()),
  });
}

/** Tries every file, so that one which always fails holds back no other. */
function flushUploads() {
  return async (dispatch, getState) => {
    if (!selectIsFlushDue(getState())) return;
    const accountId = selectProfile(getState()).id;
    dispatch(flushStarted());

    let isSuccess = true;
    for (const { attachment } of selectUploads(getState()).filter(({ errorCode }) => !errorCode)) {
      const { id } = attachment;
      try {
        await dispatch(sendUpload(attachment));
      } catch (error) {
        const isFinal = error.isRefusal || error.code === 'file_missing';
        if (isFinal) dispatch(uploadRefused({ id, errorCode: error.code }));
        else isSuccess = false;
      }
      if (selectProfile(getState())?.id !== accountId) return;
    }
    dispatch(flushFinished({ isSuccess }));
  };
}

function sendUpload(attachment) {
  return async (dispatch, getState, services) => {
    const { id } = attachment;
    const controller = new AbortController();

    function reportProgress(fraction) {
      const percent = Math.floor(fraction * 100);
      if (!selectUpload(getState(), id)) controller.abort();
      else if (percent !== selectUploadPercent(getState(), id))
        dispatch(uploadProgressed({ id, percent }));
    }

    reportProgress(0);
    const { storageKey } = await uploadAttachment(services, {
      accountId: selectProfile(getState()).id,
      attachment,
      onProgress: reportProgress,
      signal: controller.signal,
    });
    dispatch(completeUpload(id, storageKey));
  };
}

/** Moves the attachment to the mutation queue, as the user has edited it during the upload. */
function completeUpload(id, storageKey) {
  return (dispatch, getState) => {
    const upload = selectUpload(getState(), id);
    if (!upload) return;
    const attachment = selectLatestVersion(getState(), upload.attachment) ?? upload.attachment;
    if (!attachment.deleted) dispatch(saveRecord({ ...attachment, storageKey }));
    dispatch(uploadRemoved(id));
  };
}

/** The server collects an upload whose record takes more than a day to arrive. */
function requeueCollectedUploads() {
  return (dispatch, getState) => {
    selectHeldMutations(getState())
      .filter(({ errorCode }) => errorCode === 'upload_not_found')
      .flatMap(({ changes }) => changes)
      .filter(({ id }) => selectHasLocalFile(getState(), id) && !selectUpload(getState(), id))
      .forEach((attachment) => dispatch(uploadQueued(attachment)));
  };
}
