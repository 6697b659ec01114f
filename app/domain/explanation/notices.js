/**
 * @typedef {object} RouteNotice
 * @property {'info' | 'warning' | 'danger'} tone
 * @property {string} [title]
 * @property {string} text
 * @property {boolean} [needsAdvice] The user should talk to a solicitor.
 */

import { getEarliestDate } from '../dates';
import { formatCount, formatDate, formatDateRange, formatMonths } from '../format';
import { getPronouns } from './pronouns';
import { describeApplicationWindow } from './summaries';
import { getVisaName } from '../route/visas';

/** @returns {RouteNotice[]} Chances that are closing or lost, whichever pathway was picked. */
export function listDeadlineNotices({ settlement }) {
  const { closing, missed } = settlement ?? {};
  return [
    closing && {
      tone: 'warning',
      title: `${describeApplicationWindow(closing)} to settle after ${formatMonths(closing.pathway.qualifyingMonths)}.`,
      text: `The rules then change. Who can use this: ${closing.pathway.description}`,
    },
    missed && explainMissedChance(missed),
  ].filter(Boolean);
}

function explainMissedChance({ sponsorOutcome, isRefused, deadlineDate }) {
  if (sponsorOutcome?.isMissed) return explainMissedChance(sponsorOutcome);
  const cause = isRefused
    ? 'You have recorded a refusal'
    : 'You have not recorded an application in time';
  return {
    tone: 'danger',
    title: isRefused
      ? 'A refusal ends the one-off chance.'
      : `The last day for the one-off chance was ${formatDate(deadlineDate)}.`,
    text: `${cause}, so we show the dates that are still open. A solicitor can check your options.`,
    needsAdvice: true,
  };
}

/** @returns {RouteNotice[]} What the user must know about one outcome. */
export function listOutcomeNotices(outcome, plan) {
  return [
    explainExcludedVisa,
    explainGap,
    explainRestart,
    explainExtension,
    explainDeadline,
    explainIneligibleRanges,
  ]
    .map((explain) => explain(outcome, plan))
    .filter(Boolean);
}

function explainExcludedVisa({ period: { excludedVisa, firstVisa }, pathway }, plan) {
  if (!excludedVisa) return null;
  const endDate = getEarliestDate(excludedVisa.expiryDate, firstVisa.startDate);
  const years = `${excludedVisa.startDate.slice(0, 4)}–${endDate.slice(0, 4)}`;
  return {
    tone: 'info',
    text: `${getPronouns(plan).Your} ${getVisaName(excludedVisa.visaType)} (${years}) does not count towards these ${formatMonths(pathway.qualifyingMonths)}.`,
  };
}

function explainGap({ period: { gap } }) {
  if (!gap) return null;
  return {
    tone: 'warning',
    title: `There is a gap between your visas: ${formatDateRange(gap.startDate, gap.endDate)}.`,
    text: 'We count from the visa after it, unless you applied before the earlier one expired. Some other gaps are forgiven too.',
    needsAdvice: true,
  };
}

function explainRestart({ restartDate }) {
  if (!restartDate) return null;
  return {
    tone: 'info',
    text: 'Restarting on the day of the return is the cautious reading of the rules. A solicitor may find an earlier date.',
    needsAdvice: true,
  };
}

function explainExtension({ needsExtension }, plan) {
  if (!needsExtension) return null;
  const { settlement, currentVisa } = plan;
  const { You, Your, you } = getPronouns(plan);
  return {
    tone: 'warning',
    title: `${You} must extend first.`,
    text: settlement.switchVisa
      ? 'One work visa does not last long enough for this path.'
      : `${Your} visa ends on ${formatDate(currentVisa.expiryDate)}, before ${you} can apply.`,
  };
}

function explainDeadline({ deadlineDate, submittedDate, pathway }, plan) {
  if (!deadlineDate || submittedDate) return null;
  const { currentVisa, settlement } = plan;
  const { You, Your } = getPronouns(plan);
  const chance = settlement.isPathwayChosen ? `${You} get` : `${You} may get only`;
  const sentences = [
    pathway.deadlineDays !== null &&
      `${chance} one chance to settle after ${formatMonths(pathway.qualifyingMonths)}.`,
    deadlineDate === currentVisa.expiryDate && `${Your} visa ends that day.`,
    deadlineDate === settlement.switchVisa?.expiryDate &&
      'We assume that the work visa ends that day.',
    deadlineDate === pathway.effectiveEndDate && 'The rules change after that day.',
  ];
  return {
    tone: 'warning',
    title: `Apply by ${formatDate(deadlineDate)}.`,
    text: sentences.filter(Boolean).join(' '),
  };
}

function explainIneligibleRanges({ ineligibleRanges, submittedDate }) {
  if (ineligibleRanges.length === 0 || submittedDate) return null;
  const ranges = ineligibleRanges.map(({ startDate, endDate }) =>
    formatDateRange(startDate, endDate),
  );
  return {
    tone: 'warning',
    title: 'Do not apply on these later days.',
    text: `The period would start on a day abroad, or hold too many days away: ${ranges.join('; ')}.`,
  };
}

/** Explains the condition on discretionaryDate. */
export function describeDiscretion(outcome, plan) {
  const { currentVisa } = plan;
  const { period, pathway, peakWindow, rule, discretionaryDate, sponsorOutcome } = outcome;
  const excess = formatCount(peakWindow.dayCount - rule.maxDaysInWindow, 'day');
  const sponsorCondition = sponsorOutcome ? ', and not before you settle' : '';
  const condition = `Only if the Home Office excuses the extra days: ${formatDate(period.startDate)} + ${formatMonths(pathway.qualifyingMonths)} + ${excess} over${sponsorCondition}.`;
  if (discretionaryDate <= currentVisa.expiryDate) return condition;
  return `${condition} ${getPronouns(plan).Your} visa ends on ${formatDate(currentVisa.expiryDate)}, before both dates.`;
}
