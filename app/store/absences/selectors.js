import { createSelector } from '@reduxjs/toolkit';

import { sortTrips } from '../../domain/absences/trips';
import { SELF_ID } from '../../domain/ids';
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
    const dependantNames = dependantPlans.map(({ dependant }) => dependant.name);
    return [mainPlan, ...dependantPlans].map((plan) => {
      const id = plan.dependant?.id ?? SELF_ID;
      return {
        id,
        name: plan.dependant ? shortenName(plan.dependant.name, dependantNames) : 'You',
        plan,
        trips: sortTrips(absences.filter(({ personId }) => personId === id)).reverse(),
      };
    });
  },
);

/** Returns the first name, unless another of allNames shares it. */
function shortenName(name, allNames) {
  const getFirstName = (fullName) => fullName.split(' ')[0];
  const matches = allNames.filter((other) => getFirstName(other) === getFirstName(name));
  return matches.length > 1 ? name : getFirstName(name);
}
