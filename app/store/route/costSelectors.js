import { createSelector } from '@reduxjs/toolkit';

import { selectDependantPlans, selectPlan } from './selectors';
import { forecastCosts } from '../../domain/costs/forecastCosts';
import { selectRecords } from '../records/selectors';

/** Returns the result of forecastCosts, or null while the user has no route. */
export const selectCosts = createSelector(
  [selectPlan, selectDependantPlans, (state) => selectRecords(state, 'requirement')],
  (plan, dependantPlans, requirements) => {
    const doneIds = new Set(requirements.filter(({ done }) => done).map(({ id }) => id));
    return plan ? forecastCosts({ plan, dependantPlans, doneIds }) : null;
  },
);
