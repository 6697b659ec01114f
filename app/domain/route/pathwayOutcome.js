import { findAbsenceRule } from './content';
import { getAssessmentDate } from './submission';
import { calculateEligibility } from '../eligibility/calculateEligibility';

/** Returns the fields of an Outcome that settlement and citizenship calculate in the same way. */
export function calculatePathwayOutcome(route, { pathway, period, notBeforeDate }) {
  const rule = findAbsenceRule(route.content, route.template, pathway);
  const eligibility = calculateEligibility({
    absences: route.absences,
    rule,
    periodStartDate: period.startDate,
    qualifyingMonths: pathway.qualifyingMonths,
    earlyApplicationDays: pathway.earlyApplicationDays,
    notBeforeDate,
    today: getAssessmentDate(route, pathway.stage),
  });
  return { ...eligibility, pathway, rule, period };
}
