import { addStages } from '../route/planRoute';

/** Returns the plan as it would be with other absences. */
export function replaceAbsences(plan, absences) {
  const route = { ...plan, absences };
  return plan.nextStage ? addStages(route) : route;
}
