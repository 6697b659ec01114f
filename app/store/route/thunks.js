import { selectApplication } from './selectors';
import { applyRouteAnswers } from '../../domain/route/application';
import { selectContent } from '../content/slice';
import { saveRecord } from '../records/thunks';

/** Saves the application. Its steps and requirements follow as one generated batch. */
export function saveRoute(answers) {
  return (dispatch, getState) => {
    const state = getState();
    dispatch(
      saveRecord(applyRouteAnswers(selectApplication(state), answers, selectContent(state))),
    );
  };
}

export function updateApplication(fields) {
  return (dispatch, getState) => {
    dispatch(saveRecord({ ...selectApplication(getState()), ...fields }));
  };
}

/** A partner with a visa of their own has their own pathway. Everyone else shares one. */
export function choosePathway({ dependant, sponsorPlan }, pathwayKey) {
  return dependant && !sponsorPlan
    ? saveRecord({ ...dependant, pathwayKey })
    : updateApplication({ pathwayKey });
}
