import { selectAttachments, selectRequirementAttachments } from './selectors';
import {
  localFileDeleted,
  localFilesFound,
  uploadEdited,
  uploadQueued,
  uploadRemoved,
} from './slice';
import { createAttachmentName, validateAttachment } from '../../domain/evidence/attachments';
import { ensureLocalFile, getAttachmentUri, readMimeType } from '../../services/attachmentFiles';
import { getErrorMessage } from '../../services/errorMessages';
import { selectRecord } from '../records/selectors';
import { deleteRecord, saveRecord } from '../records/thunks';
import { selectClockOffsetMs, selectProfile } from '../session/slice';

const selectAccountId = (state) => selectProfile(state)?.id;

/**
 * Moves each acceptable file to durable storage and queues its upload.
 *
 * @param {import('../../adapters/pickers').PickedFile[]} pickedFiles
 * @returns A promise of { fileName, reason } for each file that was not attached.
 */
export function attachFiles(requirement, pickedFiles) {
  return async (dispatch, getState, { adapters, persistor }) => {
    const refusals = [];
    for (const pickedFile of pickedFiles) {
      const fileName = pickedFile.fileName ?? requirement.title;
      const reason = await dispatch(attachFile(requirement.id, { ...pickedFile, fileName })).catch(
        () => getErrorMessage({ code: 'file_copy_failed' }),
      );
      if (reason) refusals.push({ fileName, reason });
      await adapters.files.deleteFile(pickedFile.uri);
    }
    await persistor.flushWrites();
    return refusals;
  };
}

/** Resolves to the reason for a refusal, or null. */
function attachFile(requirementId, { uri, fileName, sizeBytes }) {
  return async (dispatch, getState, { adapters: { clock, crypto, files } }) => {
    const accountId = selectProfile(getState()).id;
    const mimeType = await readMimeType(files, uri);
    const state = getState();
    const reason = validateAttachment({ fileName, sizeBytes, mimeType }, selectAttachments(state));
    if (reason) return reason;

    const takenNames = selectRequirementAttachments(state, requirementId).map(
      (other) => other.fileName,
    );
    const attachment = {
      type: 'attachment',
      id: crypto.randomUUID(),
      requirementId,
      fileName: createAttachmentName(fileName, mimeType, takenNames),
      mimeType,
      sizeBytes,
      uploadedAt: new Date(clock.getNow() + selectClockOffsetMs(state)).toISOString(),
    };
    const durableUri = getAttachmentUri(files, accountId, attachment);
    await files.moveFile(uri, durableUri);
    // The session can end during the move.
    if (selectAccountId(getState()) === accountId) dispatch(uploadQueued(attachment));
    else await files.deleteFile(durableUri);
    return null;
  };
}

/** Changes fileName or requirementId, whether or not the attachment is uploaded. */
export function updateAttachment(id, fields) {
  return (dispatch, getState) => {
    const record = selectRecord(getState(), 'attachment', id);
    if (record) dispatch(saveRecord({ ...record, ...fields }));
    else dispatch(uploadEdited({ id, fields }));
  };
}

/** Also cancels the attachment's upload. */
export function deleteAttachment(attachment) {
  return async (dispatch, getState, { adapters: { files }, persistor }) => {
    const uri = getAttachmentUri(files, selectAccountId(getState()), attachment);
    if (selectRecord(getState(), 'attachment', attachment.id)) dispatch(deleteRecord(attachment));
    dispatch(uploadRemoved(attachment.id));
    dispatch(localFileDeleted(attachment.id));
    await persistor.flushWrites();
    await files.deleteFile(uri);
  };
}

/**
 * Resolves to the share adapter's description of a temporary copy that has the attachment's name.
 *
 * @param {{ onProgress: Function, signal: AbortSignal }} transfer Used if a download is needed.
 */
export function createSharableCopy(attachment, transfer) {
  return async (dispatch, getState, services) => {
    const { files } = services.adapters;
    const accountId = selectAccountId(getState());
    const localUri = await ensureLocalFile(services, { accountId, attachment, ...transfer });
    dispatch(localFilesFound([attachment.id]));

    const uri = files.createTemporaryUri(attachment.fileName);
    await files.copyFile(localUri, uri);
    return { uri, mimeType: attachment.mimeType, title: attachment.fileName };
  };
}
