import { createSelector } from '@reduxjs/toolkit';

import { sortTrips } from '../../domain/absences/trips';
import { getShortName } from '../../domain/family/dependants';
import { getPersonId } from '../../domain/ids';
import { selectRecords } from '../records/selectors';
import { selectDependantPlans, selectPlan } from '../route/selectors';

/**
 * Returns the { id, name, plan, trips } of the user and then of each dependant, with the newest
 * trip first. The list is empty while there is no route.
 */
export const selectTravellers = createSelector(
  [selectPlan, selectDependantPlans, (state) => selectRecords(state, 'absence')],
  (mainPlan, dependantPlans, absences) => {
    if (!mainPlan) return [];
    const dependants = dependantPlans.map(({ dependant }) => dependant);
    return [mainPlan, ...dependantPlans].map((plan) => {
      const id = getPersonId(plan);
      return {
        id,
        name: plan.dependant ? getUniqueName(plan.dependant, dependants) : 'You',
        plan,
        trips: sortTrips(absences.filter(({ personId }) => personId === id)).reverse(),
      };
    });
  },
);

/** Returns the short name, unless another of dependants shares it. */
function getUniqueName(dependant, dependants) {
  const shortName = getShortName(dependant);
  const matches = dependants.filter((other) => getShortName(other) === shortName);
  return matches.length > 1 ? dependant.name : shortName;
}
