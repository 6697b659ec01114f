import { compareDates } from '../dates';
import { hasExpiry } from '../route/visas';

/**
 * Returns the plan whose dates a dependant without stages follows, with that dependant's own visa
 * expiry. A child normally settles only once both parents do, so it is the later parent's.
 */
export function findParentPlan({ currentVisa }, mainPlan, dependantPlans) {
  const getDate = ({ settlement }) => settlement.planned.eligibilityDate;
  const parentPlan = [mainPlan, ...dependantPlans.filter((plan) => plan.sponsorPlan)]
    .filter((plan) => plan.settlement)
    .sort((left, right) => compareDates(getDate(right), getDate(left)))
    .at(0);
  if (!parentPlan || !hasExpiry(currentVisa.visaType)) return mainPlan;
  if (parentPlan.settlement.switchVisa) return parentPlan;
  return {
    ...parentPlan,
    application: { ...parentPlan.application, visaExpiry: currentVisa.expiryDate },
    settlement: { ...parentPlan.settlement, permissionEndDate: currentVisa.expiryDate },
  };
}
