import { pageReceived } from '../actions';
import { selectHasSynced } from './recordsSlice';
import { selectRecord } from './selectors';
import { saveGeneratedRecords } from './thunks';
import { selectRoadmapRecords } from '../route/selectors';

/** Memoized selectors, each returning records with derived ids as they ought to be stored. */
const GENERATORS = [selectRoadmapRecords];

/** Stores what each generator returns whenever that differs from the stored records. */
export function startGeneratingRecords(startListening) {
  for (const selectExpectedRecords of GENERATORS) {
    const selectOnceSynced = (state) =>
      selectHasSynced(state) ? selectExpectedRecords(state) : null;

    startListening({
      predicate: (action, state, previousState) =>
        selectOnceSynced(previousState) !== selectOnceSynced(state),
      effect(action, { dispatch, getState }) {
        const changes = (selectOnceSynced(getState()) ?? []).filter((expected) => {
          const stored = selectRecord(getState(), expected.type, expected.id);
          // Two devices with different content or dates must not correct each other forever.
          return !stored || (!pageReceived.match(action) && hasDifferentFields(expected, stored));
        });
        if (changes.length > 0) dispatch(saveGeneratedRecords(changes));
      },
    });
  }
}

function hasDifferentFields(expected, stored) {
  return (
    expected !== stored && Object.keys(expected).some((field) => expected[field] !== stored[field])
  );
}
