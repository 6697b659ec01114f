import { selectRecords } from '../records/selectors';
import { saveRecords, toTombstone } from '../records/thunks';
import { selectApplication } from '../route/selectors';

/** Saves a dependant together with whether the application includes them. */
export function saveDependant(dependant, { isIncluded }) {
  return (dispatch, getState, { adapters }) => {
    const id = dependant.id ?? adapters.crypto.randomUUID();
    dispatch(
      saveRecords([{ ...dependant, id }, ...listInclusionChanges(getState(), id, isIncluded)]),
    );
  };
}

export function setDependantIncluded(dependantId, isIncluded) {
  return (dispatch, getState) => {
    dispatch(saveRecords(listInclusionChanges(getState(), dependantId, isIncluded)));
  };
}

/** Deletes a dependant and their trips. Their requirements stay, because they can hold evidence. */
export function deleteDependant(dependant) {
  return (dispatch, getState) => {
    const state = getState();
    const absences = selectRecords(state, 'absence').filter(
      ({ personId }) => personId === dependant.id,
    );
    dispatch(
      saveRecords([
        ...[dependant, ...absences].map(toTombstone),
        ...listInclusionChanges(state, dependant.id, false),
      ]),
    );
  };
}

function listInclusionChanges(state, dependantId, isIncluded) {
  const application = selectApplication(state);
  if (application.dependantIds.includes(dependantId) === isIncluded) return [];
  const otherIds = application.dependantIds.filter((id) => id !== dependantId);
  return [{ ...application, dependantIds: isIncluded ? [...otherIds, dependantId] : otherIds }];
}
