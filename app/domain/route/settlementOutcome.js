import { addDays, addMonths, getLatestDate, MAX_DATE, MIN_DATE } from '../dates';
import { calculatePathwayOutcome } from './pathwayOutcome';
import { findDependantPeriod, findQualifyingPeriod } from './qualifyingPeriod';
import { findSubmittedDate, getAssessmentDate, isRenewalPending } from './submission';
import {
  calculateApplicationDeadline,
  calculatePathwayDeadline,
} from '../eligibility/calculateApplicationDeadline';

/** Returns the Outcome of one settlement pathway. visas ends with the planned switch, if any. */
export function calculateSettlementOutcome(route, visas, pathway) {
  const { application, currentVisa, sponsorPlan } = route;
  const sponsorOutcome = sponsorPlan?.settlement?.pathwayOutcomes[pathway.key] ?? null;
  const period = sponsorPlan
    ? findDependantPeriod(currentVisa, sponsorPlan, pathway)
    : findQualifyingPeriod(visas, pathway);
  const submittedDate = findSubmittedDate(application, 'settlement');
  const assessmentDate = getAssessmentDate(route, 'settlement');
  const outcome = calculatePathwayOutcome(route, {
    pathway,
    period,
    notBeforeDate: sponsorOutcome?.eligibilityDate,
  });

  const lastVisa = visas.at(-1);
  const isExpirySuspended = lastVisa === currentVisa && isRenewalPending(route);
  const deadlineInput = { ...outcome, ...getHeldVisaDates(lastVisa, sponsorPlan) };
  const isRefused = isOneOffRefused(pathway, application);
  const pathwayDeadlineDate = calculatePathwayDeadline(deadlineInput);
  const isLate = (pathwayDeadlineDate ?? MAX_DATE) < assessmentDate;
  const isMissed = isRefused || isLate || Boolean(sponsorOutcome?.isMissed);

  return {
    ...outcome,
    sponsorOutcome,
    discretionaryDate: sponsorOutcome
      ? findPartnerDiscretionaryDate(outcome, sponsorOutcome)
      : outcome.discretionaryDate,
    deadlineDate: isExpirySuspended
      ? pathwayDeadlineDate
      : calculateApplicationDeadline(deadlineInput),
    submittedDate: !isMissed && outcome.applyFromDate <= assessmentDate ? submittedDate : null,
    needsExtension: lastVisa.expiryDate < outcome.applyFromDate,
    isRefused,
    isMissed,
  };
}

/** A partner's baseDate can be the sponsor's restarted date, which excusing the days would undo. */
function findPartnerDiscretionaryDate(outcome, sponsorOutcome) {
  const { pathway, rule, period, peakWindow, restartDate } = outcome;
  if (!restartDate) return null;
  const completionDate = addMonths(period.startDate, pathway.qualifyingMonths);
  return getLatestDate(
    addDays(completionDate, peakWindow.dayCount - rule.maxDaysInWindow),
    sponsorOutcome.discretionaryDate ?? sponsorOutcome.eligibilityDate,
  );
}

function getHeldVisaDates({ startDate, expiryDate }, sponsorPlan) {
  return {
    // A partner's startDate is their first visa's. They are taken to renew with their sponsor.
    visaStart: getLatestDate(startDate, sponsorPlan?.currentVisa.startDate),
    visaExpiry: expiryDate,
  };
}

function isOneOffRefused({ deadlineDays, effectiveStartDate }, { refusedSettlementDate }) {
  if (deadlineDays === null || !refusedSettlementDate) return false;
  return refusedSettlementDate >= (effectiveStartDate ?? MIN_DATE);
}
