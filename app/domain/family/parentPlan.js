import { compareDates } from '../dates';
import { createStage } from '../route/stage';
import { hasExpiry } from '../route/visas';

/**
 * Returns the plan whose dates a dependant without stages follows, with that dependant's own visa
 * expiry. A child normally settles only once both parents do, so it is the later parent's.
 */
export function findParentPlan(plan, mainPlan, dependantPlans) {
  const { currentVisa, sponsorPlan } = plan;
  if (!hasExpiry(currentVisa.visaType)) return mainPlan;

  const getDate = ({ settlement }) => settlement.planned.eligibilityDate;
  const parentPlan = [mainPlan, ...dependantPlans.filter((other) => other.sponsorPlan)]
    .filter(({ settlement }) => settlement)
    .sort((left, right) => compareDates(getDate(right), getDate(left)))
    .at(0);
  if (!parentPlan) return sponsorPlan ? planAfterParentsSettled(plan) : mainPlan;
  if (parentPlan.settlement.switchVisa) return parentPlan;
  return {
    ...parentPlan,
    application: { ...parentPlan.application, visaExpiry: currentVisa.expiryDate },
    settlement: { ...parentPlan.settlement, permissionEndDate: currentVisa.expiryDate },
  };
}

/** A child of settled parents still needs an application of their own, before their visa expires. */
function planAfterParentsSettled(plan) {
  const { currentVisa, sponsorPlan } = plan;
  const settledDate = sponsorPlan.currentVisa.startDate;
  const needsExtension = currentVisa.expiryDate < settledDate;
  const outcome = {
    eligibilityDate: settledDate,
    applyFromDate: settledDate,
    deadlineDate: needsExtension ? null : currentVisa.expiryDate,
    needsExtension,
  };
  return {
    ...plan,
    settlement: { ...createStage([outcome]), permissionEndDate: currentVisa.expiryDate },
    citizenship: sponsorPlan.citizenship,
  };
}
