import { AppError } from '../../services/AppError';
import { selectIsCacheWritable } from '../device/slice';

/** Resolves once the current state is in the cache and its session is still open. */
export function persistState() {
  return async (dispatch, getState, { api, persistor }) => {
    const token = api.getToken();
    await persistor.flushWrites();
    if (!token || token !== api.getToken()) {
      throw new AppError('cancelled', 'session ended during the cache write');
    }
    if (!selectIsCacheWritable(getState())) {
      throw new AppError('cache_write_failed', 'state could not be persisted');
    }
  };
}
