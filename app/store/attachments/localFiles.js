import { localFileDeleted, localFilesFound } from './slice';
import { listLocalFiles } from '../../services/attachmentFiles';
import { accountOpened, pageReceived } from '../actions';
import { selectLatestVersion } from '../records/selectors';
import { selectProfile } from '../session/slice';

const isAttachmentTombstone = (change) => change.type === 'attachment' && change.deleted;

/** Tracks which attachments are on this phone, and deletes the files that are no longer needed. */
export function startTrackingLocalFiles(startListening) {
  startListening({
    actionCreator: accountOpened,
    effect: (action, { dispatch, extra }) =>
      Promise.all([dispatch(scanLocalFiles()), extra.adapters.files.eraseTemporaryFiles()]),
  });

  startListening({
    predicate: (action) =>
      pageReceived.match(action) && action.payload.changes.some(isAttachmentTombstone),
    effect: (action, { dispatch }) => dispatch(scanLocalFiles()),
  });
}

/** Only a tombstone deletes a file, because a file reaches the disk before its record exists. */
function scanLocalFiles() {
  return async (dispatch, getState, { adapters: { files } }) => {
    const localFiles = await listLocalFiles(files, selectProfile(getState()).id);
    dispatch(localFilesFound(localFiles.map(({ id }) => id)));
    for (const { id, uri } of localFiles) {
      if (!selectLatestVersion(getState(), { type: 'attachment', id })?.deleted) continue;
      dispatch(localFileDeleted(id));
      await files.deleteFile(uri);
    }
  };
}
