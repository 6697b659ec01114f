/** One-line descriptions of outcomes and steps, in the user's words. */

import { getShortName } from '../family/dependants';
import { formatDate, formatDateRange, formatMonths, formatTimeUntil } from '../format';
import { GOAL_LABELS, VISA_TYPE_LABELS } from '../labels';
import { getPronouns } from './pronouns';

export const UNDATED_STEP_TIMING = 'Before your next visa expires';

/** Names the condition of one of several possible dates: "On a 5-year path". */
export function describeCondition(outcome) {
  const { qualifyingMonths } = (outcome.settlementOutcome ?? outcome).pathway;
  const length = formatMonths(qualifyingMonths).replace(' ', '-').replace(/s$/, '');
  return `On a ${length} path`;
}

export function describeApplicationWindow(outcome) {
  const { applyFromDate, deadlineDate, submittedDate, needsExtension } = outcome;
  if (submittedDate) return describeSubmission(submittedDate);
  const action = needsExtension ? 'Extend first, then apply' : 'Apply';
  if (!deadlineDate) return `${action} from ${formatDate(applyFromDate)}`;
  if (deadlineDate === applyFromDate) return `${action} on ${formatDate(deadlineDate)} only`;
  return `${action} ${formatDateRange(applyFromDate, deadlineDate)}`;
}

export function describeSubmission(submittedDate) {
  return `Submitted on ${formatDate(submittedDate)}`;
}

/** Returns what every date of the plan takes for granted. */
export function listAssumptions(plan, { areAbsencesChecked }) {
  const { you } = getPronouns(plan.sponsorPlan ?? plan);
  const switchDate = plan.settlement?.switchVisa?.startDate;
  return [
    switchDate && `These dates apply if ${you} switch to a work visa on ${formatDate(switchDate)}.`,
    !areAbsencesChecked && 'This assumes no long absences.',
  ].filter(Boolean);
}

/** Describes when a step is due, followed by the dates of each dependant whose own differ. */
export function describeStepTiming(step, today) {
  const dependantLines = (step.dependantSteps ?? [])
    .filter((other) => other.kind !== 'preparation' && other.dueDate !== step.dueDate)
    .map((other) => `${describeStepOwner(other)}:\n${describePersonTiming(other, today)}`);
  return [describePersonTiming(step, today), ...dependantLines].join('\n');
}

function describeStepOwner({ dependant, stage }) {
  const condition =
    stage && dependant.relationship === 'child' ? ', if applying with the later parent' : '';
  return `For ${getShortName(dependant)}${condition}`;
}

/** Returns one line for each date that is still possible. */
function describePersonTiming(step, today) {
  const { kind, stage, anchor, offsetMonths, dueDate, submittedDate, isEstimate } = step;
  if (submittedDate) return describeSubmission(submittedDate);
  if (stage?.outcomes.length > 1) {
    return stage.outcomes
      .map((outcome) => `${describeCondition(outcome)}: ${describeApplicationWindow(outcome)}`)
      .join('\n');
  }
  if (stage) return describeApplicationWindow(stage.planned);
  if (step.isUndated) return UNDATED_STEP_TIMING;
  if (isEstimate) return `Around ${formatDate(dueDate)}, depending on your next visa`;
  if (anchor === 'citizenship_date' && offsetMonths > 0) {
    return `Around ${formatDate(dueDate)}, depending on the decision`;
  }
  if (dueDate >= today) return `Due ${formatDate(dueDate)} · ${formatTimeUntil(dueDate, today)}`;
  return kind === 'extension' || kind === 'switch' ? `Was due ${formatDate(dueDate)}` : 'Start now';
}

export function describeReadiness({ doneCount, totalCount }) {
  return `${doneCount} of ${totalCount} done`;
}

export function describeRoute({ template }) {
  return `${VISA_TYPE_LABELS[template.visaType]} to ${GOAL_LABELS[template.goal].toLowerCase()}`;
}
