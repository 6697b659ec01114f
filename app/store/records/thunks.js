import { mutationQueued } from './queueSlice';
import { selectLatestVersion } from './selectors';
import { GENERATED_TIME_MS, getRecordKey, stampChange } from '../../services/sync/timestamps';
import { selectClockOffsetMs } from '../session/slice';

/**
 * Saves one user action, which shows at once and reaches the server as one transaction.
 *
 * @param {object[]} changes Whole records with their type, or results of toTombstone. A record
 *   without an id is new.
 * @returns The saved changes, each with its id and updatedAt.
 */
export function saveRecords(changes) {
  return (dispatch, getState, { adapters }) => {
    const state = getState();
    const editedAtMs = adapters.clock.getNow();
    const editTimeMs = editedAtMs + selectClockOffsetMs(state);
    const stampedChanges = changes
      .map((change) => ({ ...change, id: change.id ?? adapters.crypto.randomUUID() }))
      .map((change) => stampChange(change, selectLatestVersion(state, change), editTimeMs));
    // Two changes of one record would have equal updatedAt, and the first would win.
    const lastChanges = new Map(stampedChanges.map((change) => [getRecordKey(change), change]));
    if (lastChanges.size > 0) {
      const baseTimes = Object.fromEntries(
        [...lastChanges].map(([key, change]) => [
          key,
          selectLatestVersion(state, change)?.updatedAt,
        ]),
      );
      dispatch(mutationQueued({ changes: [...lastChanges.values()], editedAtMs, baseTimes }));
    }
    return stampedChanges;
  };
}

export function saveRecord(record) {
  return (dispatch) => dispatch(saveRecords([record]))[0];
}

export function deleteRecord(record) {
  return saveRecords([toTombstone(record)]);
}

export function toTombstone({ type, id }) {
  return { type, id, deleted: true };
}

/** Saves changes that the app derived. They never overwrite an edit made on another device. */
export function saveGeneratedRecords(changes) {
  return (dispatch, getState) => {
    const stampedChanges = changes.map((change) =>
      stampChange(change, selectLatestVersion(getState(), change), GENERATED_TIME_MS),
    );
    dispatch(mutationQueued({ changes: stampedChanges, editedAtMs: null }));
  };
}
