import { fetchServerTime, sendChanges } from '../../services/api/records';
import { restampQueue } from '../../services/sync/timestamps';
import { persistState } from '../persistence/thunks';
import {
  mutationRefused,
  mutationSent,
  queueReplaced,
  selectNextMutation,
  selectQueue,
} from '../records/queueSlice';
import { selectConfirmedTables } from '../records/recordsSlice';
import { clockOffsetMeasured } from '../session/slice';

/** Sends the pending mutations in order. Rejects at the first failure that a retry could cure. */
export function flushQueue() {
  return async (dispatch) => {
    try {
      await dispatch(sendPendingMutations());
    } catch (error) {
      if (error.code !== 'clock_skew') throw error;
      await dispatch(correctTimestamps());
      await dispatch(sendPendingMutations());
    }
  };
}

function sendPendingMutations() {
  return async (dispatch, getState) => {
    let mutation;
    while ((mutation = selectNextMutation(getState()))) {
      await dispatch(persistState());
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
      if (!error.isRefusal || error.code === 'clock_skew') throw error;
      dispatch(mutationRefused({ id, errorCode: error.code }));
    }
  };
}

/** Pulls nothing, because an old edit must not be stamped after versions that its author never saw. */
function correctTimestamps() {
  return async (dispatch, getState, { adapters, api }) => {
    const serverTime = await fetchServerTime(api);
    const nowMs = adapters.clock.getNow();
    const clockOffsetMs = Date.parse(serverTime) - nowMs;
    dispatch(clockOffsetMeasured(clockOffsetMs));

    const queue = selectQueue(getState());
    const confirmedTables = selectConfirmedTables(getState());
    dispatch(queueReplaced(restampQueue({ queue, confirmedTables, nowMs, clockOffsetMs })));
  };
}
