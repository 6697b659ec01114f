/** Android can end the app while the camera or the photo picker is open. */

import {
  photoPickerClosed,
  photoPickerOpened,
  photosRefused,
  selectPhotoRequirement,
} from './slice';
import { attachFiles } from './thunks';
import { getErrorMessage } from '../../services/errorMessages';

/** Resolves to the result of pickPhotos, and keeps requirement in the cache while that runs. */
export function pickRecoverablePhotos({ id, title }, pickPhotos) {
  return async (dispatch, getState, { persistor }) => {
    dispatch(photoPickerOpened({ id, title }));
    try {
      await persistor.flushWrites();
      return await pickPhotos();
    } finally {
      dispatch(photoPickerClosed());
    }
  };
}

/** Attaches the photos of the picker that was open when the app ended. */
export function attachRecoveredPhotos() {
  return async (dispatch, getState, { adapters }) => {
    const requirement = selectPhotoRequirement(getState());
    dispatch(photoPickerClosed());
    try {
      const photos = await adapters.pickers.recoverPhotos();
      dispatch(photosRefused(await dispatch(attachFiles(requirement, photos))));
    } catch (error) {
      dispatch(photosRefused([{ fileName: requirement.title, reason: getErrorMessage(error) }]));
    }
  };
}
