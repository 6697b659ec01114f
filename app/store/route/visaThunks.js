import { selectPlan } from './selectors';
import { applyGrant, revertDependantGrants, revertGrant } from '../../domain/route/grants';
import { clearStaleGapAnswers } from '../../domain/route/visaHistory';
import { selectRecords } from '../records/selectors';
import { saveRecords, toTombstone } from '../records/thunks';
import { selectIsPremium } from '../session/slice';

/** Makes grant the current visa of the main applicant and of dependants, as one transaction. */
export function recordGrant(grant, dependants = []) {
  return (dispatch, getState) => {
    const changes = applyGrant(selectPlan(getState()), grant, dependants);
    dispatch(saveRecords([changes.application, changes.earlierVisa, ...changes.dependants]));
  };
}

/** Replaces the current visa with visa, the one before it, for everyone who shared its grant. */
export function restoreVisa(visa) {
  return (dispatch, getState) => {
    const state = getState();
    // Without premium, the server rejects the whole transaction if it edits a dependant.
    const dependants = selectIsPremium(state) ? selectRecords(state, 'dependant') : [];
    dispatch(
      saveRecords([
        revertGrant(selectPlan(state), visa),
        toTombstone(visa),
        ...revertDependantGrants(dependants, visa),
      ]),
    );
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
