import { selectPlan } from './selectors';
import { applyDependantGrant, applyGrant, revertGrant } from '../../domain/route/grants';
import { clearStaleGapAnswers } from '../../domain/route/visaHistory';
import { selectRecords } from '../records/selectors';
import { saveRecords, toTombstone } from '../records/thunks';

/** Makes grant the current visa of the main applicant and of dependants, as one transaction. */
export function recordGrant(grant, dependants = []) {
  return (dispatch, getState) => {
    const { application, earlierVisa } = applyGrant(selectPlan(getState()), grant);
    const updatedDependants = dependants.map((dependant) => applyDependantGrant(dependant, grant));
    dispatch(saveRecords([application, earlierVisa, ...updatedDependants]));
  };
}

/** Replaces the current visa with visa, the one before it. */
export function restoreVisa(visa) {
  return (dispatch, getState) => {
    dispatch(saveRecords([revertGrant(selectPlan(getState()), visa), toTombstone(visa)]));
  };
}

export function saveEarlierVisa(fields) {
  return (dispatch, getState, { adapters }) => {
    const visa = { ...fields, id: fields.id ?? adapters.crypto.randomUUID() };
    const visas = selectRecords(getState(), 'visa');
    const clearedVisas = clearStaleGapAnswers(visas, [...omitVisa(visas, visa), visa]);
    const isCleared = clearedVisas.some(({ id }) => id === visa.id);
    dispatch(saveRecords(isCleared ? clearedVisas : [visa, ...clearedVisas]));
  };
}

export function deleteEarlierVisa(visa) {
  return (dispatch, getState) => {
    const visas = selectRecords(getState(), 'visa');
    dispatch(
      saveRecords([toTombstone(visa), ...clearStaleGapAnswers(visas, omitVisa(visas, visa))]),
    );
  };
}

function omitVisa(visas, { id }) {
  return visas.filter((visa) => visa.id !== id);
}
