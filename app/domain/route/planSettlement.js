import { addMonths, compareDates, getLatestDate, MAX_DATE } from '../dates';
import { findAbsenceRule, listPathways } from './content';
import { findDependantPeriod, findQualifyingPeriod } from './qualifyingPeriod';
import { createStage } from './stage';
import { getAssessmentDate } from './submission';
import {
  calculateApplicationDeadline,
  calculatePathwayDeadline,
} from '../eligibility/calculateApplicationDeadline';
import { calculateEligibility } from '../eligibility/calculateEligibility';

/**
 * Returns the settlement Stage, with these fields too:
 * - choices: the pathways that the user can pick.
 * - pathwayOutcomes: the outcome of every pathway, by its key.
 * - closing: the outcome of a closing pathway that can still be met, whatever was picked.
 * - missed: the outcome of a one-off chance whose deadline has passed.
 * - switchVisa: the assumed future visa, where time on the current one does not count.
 * - permissionEndDate: the expiry of switchVisa, or else of the current visa.
 */
export function planSettlement(route) {
  const pathways = listPathways(route.content, route.template, 'settlement');
  if (pathways.length === 0) return null;

  const switchVisa = planSwitchVisa(route, pathways[0]);
  const visas = switchVisa ? [...route.visaHistory, switchVisa] : route.visaHistory;
  const outcomes = pathways
    .map((pathway) => calculateOutcome(route, visas, pathway))
    .sort(compareUrgency);

  const selectable = outcomes.filter(({ pathway }) => !isClosing(pathway));
  const chosen = selectable.find(({ pathway }) => pathway.key === route.application.pathwayKey);
  const candidates = chosen ? [chosen] : selectable;
  const possible = candidates.filter((outcome) => !outcome.isMissed);

  return {
    ...createStage(possible.length > 0 ? possible : [outcomes.at(-1)]),
    choices: pathways.filter((pathway) => !isClosing(pathway)),
    pathwayOutcomes: Object.fromEntries(outcomes.map((outcome) => [outcome.pathway.key, outcome])),
    isPathwayChosen: Boolean(chosen),
    closing:
      outcomes.find((outcome) => isClosing(outcome.pathway) && canMeetClosingDate(outcome)) ?? null,
    missed: candidates.find((outcome) => outcome.isMissed) ?? null,
    switchVisa,
    permissionEndDate: visas.at(-1).expiryDate,
  };
}

function planSwitchVisa(route, { countedVisaTypes }) {
  const { application, template, currentVisa, sponsorPlan, today } = route;
  if (sponsorPlan) return sponsorPlan.settlement?.switchVisa ?? null;
  if (countedVisaTypes.includes(currentVisa.visaType)) return null;
  // A switch that has not been recorded cannot have happened before today.
  const startDate = getLatestDate(application.switchDate ?? currentVisa.expiryDate, today);
  return {
    visaType: countedVisaTypes[0],
    startDate,
    expiryDate: addMonths(startDate, template.nextVisaMonths),
  };
}

function calculateOutcome(route, visas, pathway) {
  const { application, template, content, currentVisa, sponsorPlan, absences, today } = route;
  const rule = findAbsenceRule(content, template, pathway);
  const sponsorOutcome = sponsorPlan?.settlement?.pathwayOutcomes[pathway.key] ?? null;
  const period = sponsorPlan
    ? findDependantPeriod(currentVisa, sponsorOutcome?.period)
    : findQualifyingPeriod(visas, pathway);
  const eligibility = calculateEligibility({
    absences,
    rule,
    periodStartDate: period.startDate,
    qualifyingMonths: pathway.qualifyingMonths,
    earlyApplicationDays: pathway.earlyApplicationDays,
    notBeforeDate: sponsorOutcome?.eligibilityDate,
    today,
  });
  const { visaStart, visaExpiry } = application;
  const deadlineInput = { ...eligibility, pathway, visaStart, visaExpiry };
  const pathwayDeadline = calculatePathwayDeadline(deadlineInput);
  const isPastDeadline =
    pathwayDeadline !== null && pathwayDeadline < getAssessmentDate(route, 'settlement');

  return {
    ...eligibility,
    pathway,
    rule,
    period,
    sponsorOutcome,
    deadlineDate: calculateApplicationDeadline(deadlineInput),
    needsExtension: visas.at(-1).expiryDate < eligibility.applyFromDate,
    isMissed: isPastDeadline || Boolean(sponsorOutcome?.isMissed),
  };
}

function isClosing(pathway) {
  return pathway.effectiveEndDate !== null;
}

function canMeetClosingDate({ pathway, applyFromDate, isMissed }) {
  return !isMissed && applyFromDate <= pathway.effectiveEndDate;
}

function compareUrgency(left, right) {
  return (
    compareDates(left.eligibilityDate, right.eligibilityDate) ||
    compareDates(left.deadlineDate ?? MAX_DATE, right.deadlineDate ?? MAX_DATE)
  );
}
