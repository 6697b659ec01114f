import { attachRecoveredPhotos } from './photoRecovery';
import { localFileDeleted, localFilesFound, selectPhotoRequirement } from './slice';
import { listLocalFiles } from '../../services/attachmentFiles';
import { accountOpened, pageReceived } from '../actions';
import { selectLatestVersion } from '../records/selectors';
import { selectProfile } from '../session/slice';

const isAttachmentTombstone = (change) => change.type === 'attachment' && change.deleted;

/** Tracks which attachments are on this phone, and deletes the files that are no longer needed. */
export function startTrackingLocalFiles(startListening) {
  startListening({
    actionCreator: accountOpened,
    async effect(action, { dispatch, getState, extra }) {
      // A photo that awaits recovery is among the temporary files.
      if (selectPhotoRequirement(getState())) await dispatch(attachRecoveredPhotos());
      else await extra.adapters.files.eraseTemporaryFiles();
    },
  });

  startListening({
    predicate: (action) =>
      accountOpened.match(action) ||
      (pageReceived.match(action) && action.payload.changes.some(isAttachmentTombstone)),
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
