import { addMonths, getLatestDate } from '../dates';
import { listPathways } from './content';
import { calculatePathwayOutcome } from './pathwayOutcome';
import { createStage } from './stage';
import { findSubmittedDate } from './submission';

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
  const { application, visaHistory, today } = route;
  // Settlement that has not been granted yet cannot start before today.
  const settledDate = settlementOutcome
    ? getLatestDate(settlementOutcome.eligibilityDate, today)
    : application.visaStart;
  const submittedDate = findSubmittedDate(application, 'citizenship');
  const outcome = calculatePathwayOutcome(route, {
    pathway,
    period: { startDate: application.residenceStartDate ?? visaHistory[0].startDate },
    notBeforeDate: addMonths(settledDate, pathway.waitMonths),
  });
  return {
    ...outcome,
    deadlineDate: null,
    submittedDate: outcome.applyFromDate === submittedDate ? submittedDate : null,
    settledDate,
    settlementOutcome,
  };
}
