import { addMonths, getLatestDate } from '../dates';
import { findAbsenceRule, listPathways } from './content';
import { createStage } from './stage';
import { findSubmittedDate, getAssessmentDate } from './submission';
import { calculateEligibility } from '../eligibility/calculateEligibility';

/** Returns the citizenship Stage. settlement is null for a user who already has ILR. */
export function planCitizenship(route, settlement) {
  const pathway = listPathways(route.content, route.template, 'citizenship').find(
    ({ requiresBritishSpouse }) =>
      requiresBritishSpouse === Boolean(route.application.hasBritishSpouse),
  );
  if (!pathway) return null;

  const settlementOutcomes = settlement?.outcomes ?? [null];
  return createStage(
    settlementOutcomes.map((outcome) => calculateOutcome(route, pathway, outcome)),
  );
}

function calculateOutcome(route, pathway, settlementOutcome) {
  const { application, template, content, visaHistory, absences, today } = route;
  const rule = findAbsenceRule(content, template, pathway);
  const period = { startDate: application.residenceStartDate ?? visaHistory[0].startDate };
  // Settlement that has not been granted yet cannot start before today.
  const settledDate = settlementOutcome
    ? getLatestDate(settlementOutcome.eligibilityDate, today)
    : application.visaStart;
  const submittedDate = findSubmittedDate(application, 'citizenship');

  const eligibility = calculateEligibility({
    absences,
    rule,
    periodStartDate: period.startDate,
    qualifyingMonths: pathway.qualifyingMonths,
    earlyApplicationDays: pathway.earlyApplicationDays,
    notBeforeDate: addMonths(settledDate, pathway.waitMonths),
    today: getAssessmentDate(route, 'citizenship'),
  });
  return {
    ...eligibility,
    pathway,
    rule,
    period,
    deadlineDate: null,
    submittedDate: eligibility.applyFromDate === submittedDate ? submittedDate : null,
    settledDate,
    settlementOutcome,
  };
}
