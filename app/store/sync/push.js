import { pullChanges } from './pull';
import { sendChanges } from '../../services/api/records';
import { AppError } from '../../services/AppError';
import { restampQueue } from '../../services/sync/timestamps';
import { selectIsCacheWritable } from '../device/slice';
import { mutationRefused, mutationSent, queueReplaced, selectQueue } from '../records/queueSlice';
import { selectConfirmedTables } from '../records/recordsSlice';
import { selectClockOffsetMs } from '../session/slice';

/** Sends the pending mutations in order. Rejects at the first failure that a retry could cure. */
export function flushQueue() {
  return async (dispatch, getState, { persistor }) => {
    const findPendingMutation = () =>
      selectQueue(getState()).find(({ status }) => status === 'pending');

    for (let mutation = findPendingMutation(); mutation; mutation = findPendingMutation()) {
      await persistor.flushWrites();
      if (!selectIsCacheWritable(getState())) {
        throw new AppError('cache_write_failed', `mutation ${mutation.id} could not be persisted`);
      }
      await dispatch(sendMutation(mutation));
    }
  };
}

function sendMutation({ id, changes }) {
  return async (dispatch, getState, { api }) => {
    try {
      await sendChanges(api, changes);
      dispatch(mutationSent(id));
    } catch (error) {
      if (error.code === 'clock_skew') {
        await dispatch(correctTimestamps());
        throw error;
      }
      if (!error.isRefusal) throw error;
      dispatch(mutationRefused({ id, errorCode: error.code }));
    }
  };
}

function correctTimestamps() {
  return async (dispatch, getState, { adapters }) => {
    await dispatch(pullChanges());
    const state = getState();
    const queue = restampQueue({
      queue: selectQueue(state),
      confirmedTables: selectConfirmedTables(state),
      nowMs: adapters.clock.getNow(),
      clockOffsetMs: selectClockOffsetMs(state),
    });
    dispatch(queueReplaced(queue));
  };
}
