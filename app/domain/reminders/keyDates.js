/**
 * A date that the user must not miss. Reminders and the calendar file are both made from these.
 *
 * @typedef {object} KeyDate
 * @property {import('../../services/api/schema').SchemaReminderKind} kind
 * @property {string} topic Identifies the subject, and stays the same when its date moves.
 * @property {string} eventDate
 * @property {string} personId
 * @property {string | null} targetId The id of a step, or the name of a stage.
 * @property {string} label
 * @property {string} advice
 */

import { groupBy } from '../collections';
import { describeApplicationWindow, describeCondition } from '../explanation/summaries';
import { getPersonId, SELF_ID } from '../ids';
import { isPermissionExtended } from '../route/submission';

const STAGE_NAMES = ['settlement', 'citizenship'];

/**
 * @param {object} route
 * @param {object[]} route.plans The main applicant's plan, then each dependant's.
 * @param {object[]} route.steps The steps of trackProgress.
 * @returns {KeyDate[]} The dates from today on.
 */
export function listKeyDates({ plans, steps }) {
  const [mainPlan] = plans;
  return [
    ...plans.flatMap(listExpiryDates),
    ...listFamilyStageDates(plans),
    ...listStepDates(steps),
  ].filter(({ eventDate }) => eventDate && eventDate >= mainPlan.today);
}

function listExpiryDates(plan) {
  const { currentVisa, dependant } = plan;
  const personId = getPersonId(plan);
  const createKeyDate = (documentName, eventDate, advice) => ({
    kind: dependant ? 'dependant_expiry' : 'expiry',
    topic: `${documentName}/${personId}`,
    eventDate,
    personId,
    targetId: null,
    label: `${dependant ? `${dependant.name}’s` : 'Your'} ${documentName} expires`,
    advice,
  });
  return [
    !isPermissionExtended(plan) &&
      createKeyDate('visa', currentVisa.expiryDate, 'Apply to extend, switch or settle by then.'),
    dependant &&
      createKeyDate('passport', dependant.passportExpiry, 'Renew it, then update their eVisa.'),
  ].filter(Boolean);
}

/** Lists a dependant's date only where it differs from the main applicant's. */
function listFamilyStageDates(plans) {
  const keyDates = plans.flatMap((plan) =>
    STAGE_NAMES.flatMap((stageName) => listStageDates(plan, stageName)),
  );
  const groups = groupBy(
    keyDates,
    ({ kind, targetId, eventDate }) => `${kind}/${targetId}/${eventDate}`,
  );
  return [...groups.values()].map(([keyDate]) => keyDate);
}

function listStageDates(plan, stageName) {
  const stage = plan[stageName];
  if (!stage || stage.planned.submittedDate) return [];
  const personId = getPersonId(plan);
  const prefix = plan.dependant ? `${plan.dependant.name}: ` : '';
  const outcomes = [...new Set([...stage.outcomes, stage.closing])].filter(Boolean);

  return outcomes.flatMap((outcome, index) => {
    const createKeyDate = (kind, eventDate, label) => ({
      kind,
      topic: `${kind}/${stageName}/${index}/${personId}`,
      eventDate,
      personId,
      targetId: stageName,
      label: addCondition(`${prefix}${label} day to apply for ${stageName}`, outcome, stage),
      advice: describeOutcome(outcome),
    });
    return [
      createKeyDate('eligibility', outcome.applyFromDate, 'First'),
      createKeyDate('deadline', outcome.deadlineDate, 'Last'),
    ];
  });
}

/** A date that holds on only one of several pathways never appears without its condition. */
function addCondition(label, outcome, { outcomes, closing }) {
  if (outcome === closing) return `${label} (under rules that are closing)`;
  return outcomes.length > 1 ? `${label} (${describeCondition(outcome).toLowerCase()})` : label;
}

function describeOutcome(outcome) {
  return `${describeApplicationWindow(outcome)}. Check that you qualify before you pay.`;
}

function listStepDates(steps) {
  const isDateHidden = (step) => step.isUndated || (step.isLocked && step.kind === 'preparation');
  return steps
    .filter((step) => step.status !== 'done' && !step.submittedDate && !isDateHidden(step))
    .map((step) => ({
      kind: 'step_due',
      topic: `step/${step.id}`,
      eventDate: step.dueDate,
      personId: SELF_ID,
      targetId: step.id,
      label: step.stage ? addCondition(step.title, step.stage.planned, step.stage) : step.title,
      advice: describeStep(step),
    }));
}

function describeStep({ stage, isEstimate }) {
  if (stage) return describeOutcome(stage.planned);
  return isEstimate ? 'This date depends on your next visa.' : 'See what is left on its checklist.';
}
