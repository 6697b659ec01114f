import { createSelector } from '@reduxjs/toolkit';

import { selectDependantPlans, selectPlan } from './selectors';
import { listCharges } from '../../domain/costs/charges';
import { forecastCosts } from '../../domain/costs/forecastCosts';
import { selectRecords } from '../records/selectors';

const selectCharges = createSelector([selectPlan, selectDependantPlans], (plan, dependantPlans) =>
  plan ? listCharges({ plan, dependantPlans }) : null,
);

/** Returns undefined for a requirement that has no fee or has left the roadmap. */
export function selectCharge(state, requirementId) {
  return selectCharges(state)?.find(({ id }) => id === requirementId);
}

/** Returns the result of forecastCosts, or null while the user has no route. */
export const selectCosts = createSelector(
  [selectCharges, (state) => selectRecords(state, 'requirement')],
  (charges, requirements) => {
    const doneIds = new Set(requirements.filter(({ done }) => done).map(({ id }) => id));
    return charges ? forecastCosts(charges, doneIds) : null;
  },
);
