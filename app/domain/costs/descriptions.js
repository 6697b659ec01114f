import { describeCondition, UNDATED_STEP_TIMING } from '../explanation/summaries';
import { getShortName } from '../family/dependants';
import { formatCount, formatDate, formatPence } from '../format';
import { findPendingSubmission } from '../route/submission';

/** dependant is null for the main applicant. */
export function getPayerName(dependant) {
  return dependant ? getShortName(dependant) : 'You';
}

export function describeCostBasis({ payments }, application) {
  const undecidedStage = payments
    .map(({ step }) => step.stage)
    .find((stage) => stage?.outcomes.length > 1);
  return [
    'At today’s prices.',
    undecidedStage &&
      `${describeCondition(undecidedStage.planned)}. A longer path needs more visas.`,
    findPendingSubmission(application) && 'The application that you submitted is not counted.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function describePaymentDate({ step, date }, today) {
  if (step.isUndated) return UNDATED_STEP_TIMING;
  if (date === today) return 'Now';
  if (step.stage) return `From ${formatDate(date)}`;
  return `${step.isEstimate ? 'Around' : 'By'} ${formatDate(date)}`;
}

export function describeCharge({ step, fee, yearCount }) {
  const name = getPayerName(step.dependant);
  if (yearCount === null) return name;
  return `${name} · ${formatCount(yearCount, 'year')} at ${formatPence(fee.amountPence)}`;
}
