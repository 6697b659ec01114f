import { addMonths, compareDates, getEarliestDate, getLatestDate, MAX_DATE } from '../dates';
import { listPathways } from './content';
import { calculateSettlementOutcome } from './settlementOutcome';
import { createStage } from './stage';
import { isPermissionExtended } from './submission';
import { getNextVisaMonths } from './visas';

/**
 * Returns the settlement Stage, with these fields too:
 * - choices: the pathways that the user can pick.
 * - pathwayOutcomes: the outcome of every pathway, by its key.
 * - closing: the outcome of a closing pathway that can still be met, whatever was picked.
 * - missed: the outcome of a one-off chance whose deadline has passed, or that was refused.
 * - switchVisa: the assumed future visa, where time on the current one does not count.
 * - permissionEndDate: the expiry of switchVisa, or else of the current visa.
 */
export function planSettlement(route) {
  const pathways = listPathways(route.content, route.template, 'settlement');
  if (pathways.length === 0) return null;

  const switchVisa = planSwitchVisa(route, pathways[0]);
  const visas = switchVisa ? [...route.visaHistory, switchVisa] : route.visaHistory;
  const outcomes = pathways
    .map((pathway) => calculateSettlementOutcome(route, visas, pathway))
    .sort(compareUrgency);

  const selectableOutcomes = outcomes.filter(({ pathway }) => !isClosing(pathway));
  const chosenOutcome = selectableOutcomes.find(
    ({ pathway }) => pathway.key === route.application.pathwayKey,
  );
  const closingOutcomes = outcomes.filter(
    (outcome) => isClosing(outcome.pathway) && canMeetClosingDate(outcome),
  );
  const openClosingOutcome = closingOutcomes.find(
    (outcome) => !outcome.submittedDate && outcome.deadlineDate >= route.today,
  );
  // A user who has not chosen can rely on no later deadline than the closing pathway's.
  const pickedOutcomes = chosenOutcome
    ? [chosenOutcome]
    : outcomes.filter(
        (outcome) => outcome === openClosingOutcome || selectableOutcomes.includes(outcome),
      );
  const submittedOutcomes = [...closingOutcomes, ...pickedOutcomes].filter(
    (outcome) => outcome.submittedDate,
  );
  const candidates = submittedOutcomes.length > 0 ? submittedOutcomes : pickedOutcomes;
  const possibleOutcomes = candidates.filter((outcome) => !outcome.isMissed);

  return {
    ...createStage(possibleOutcomes.length > 0 ? possibleOutcomes : [outcomes.at(-1)]),
    choices: pathways.filter((pathway) => !isClosing(pathway)),
    pathwayOutcomes: Object.fromEntries(outcomes.map((outcome) => [outcome.pathway.key, outcome])),
    isPathwayChosen: Boolean(chosenOutcome),
    closing: openClosingOutcome ?? null,
    missed: candidates.find((outcome) => outcome.isMissed) ?? null,
    switchVisa,
    permissionEndDate: visas.at(-1).expiryDate,
  };
}

function planSwitchVisa(route, { countedVisaTypes }) {
  const { application, currentVisa, sponsorPlan, today } = route;
  if (sponsorPlan) return sponsorPlan.settlement?.switchVisa ?? null;
  if (countedVisaTypes.includes(currentVisa.visaType)) return null;
  const plannedDate = application.switchDate ?? currentVisa.expiryDate;
  const lastStartDate = isPermissionExtended(route) ? null : currentVisa.expiryDate;
  // A switch that has not been recorded cannot have happened before today.
  const startDate = getLatestDate(getEarliestDate(plannedDate, lastStartDate), today);
  return {
    visaType: countedVisaTypes[0],
    startDate,
    expiryDate: addMonths(startDate, getNextVisaMonths(route)),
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
