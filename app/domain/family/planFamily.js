import { sortDependants } from './dependants';
import { findParentPlan } from './parentPlan';
import { planDependant } from '../route/planDependant';
import { findSubmittedDate, NO_SUBMISSION } from '../route/submission';

/** Returns the result of planDependant for each dependant. absences holds everyone's trips. */
export function planFamily({ mainPlan, dependants, absences }) {
  const plans = sortDependants(dependants).map((dependant) => {
    const ownAbsences = absences.filter(({ personId }) => personId === dependant.id);
    return planDependant({ dependant, absences: ownAbsences, mainPlan });
  });
  if (!findSubmittedDate(mainPlan.application, 'settlement')) return plans;

  // A child is no part of a pending settlement application that one of their parents is not.
  return plans.map((plan) => {
    const { application } = plan.nextStage ? plan : findParentPlan(plan, mainPlan, plans);
    if (findSubmittedDate(application, 'settlement')) return plan;
    return { ...plan, application: { ...plan.application, ...NO_SUBMISSION } };
  });
}
