import { pageReceived } from '../actions';
import { selectRecord } from './selectors';
import { saveGeneratedRecords } from './thunks';
import { selectRoadmapRecords } from '../route/selectors';

/** Stores the roadmap's steps and new requirements whenever they differ from the stored records. */
export function startGeneratingRecords(startListening) {
  startListening({
    predicate: (action, state, previousState) =>
      selectRoadmapRecords(previousState) !== selectRoadmapRecords(state),
    effect(action, { dispatch, getState }) {
      const state = getState();
      const changes = selectRoadmapRecords(state).filter((expected) => {
        const stored = selectRecord(state, expected.type, expected.id);
        // Two devices with different content or dates must not correct each other forever.
        return !stored || (!pageReceived.match(action) && hasDifferentFields(expected, stored));
      });
      if (changes.length > 0) dispatch(saveGeneratedRecords(changes));
    },
  });
}

function hasDifferentFields(expected, stored) {
  return Object.keys(expected).some((field) => expected[field] !== stored[field]);
}
