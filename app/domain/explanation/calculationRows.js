import { addMonths, countDaysBetween, getLatestDate } from '../dates';
import { formatCount, formatDate, formatDateRange, formatMonths } from '../format';
import { getPronouns } from './pronouns';
import { describeCondition } from './summaries';
import { getAssessmentDate } from '../route/submission';
import { getVisaName } from '../route/visas';

/** Explains an outcome step by step, as rows of { title, detail, value }. */
export function listCalculationRows(outcome, plan, { areAbsencesChecked }) {
  const { pathway, eligibilityDate, applyFromDate, deadlineDate } = outcome;
  const listStageRows = pathway.stage === 'settlement' ? listSettlementRows : listCitizenshipRows;
  return [
    ...listStageRows(outcome, plan, areAbsencesChecked),
    isDelayedBySponsor(outcome) && {
      title: 'Your own date',
      detail: 'A partner cannot settle before you',
      value: formatDate(eligibilityDate),
    },
    { title: 'Eligible on', value: formatDate(eligibilityDate) },
    pathway.earlyApplicationDays > 0 && {
      title: 'Apply from',
      detail: `${formatCount(pathway.earlyApplicationDays, 'day')} earlier`,
      value: formatDate(applyFromDate),
    },
    deadlineDate && { title: 'Last day to apply', value: formatDate(deadlineDate) },
  ].filter(Boolean);
}

function isDelayedBySponsor({ sponsorOutcome, period, restartDate, pathway }) {
  const completionDate = addMonths(restartDate ?? period.startDate, pathway.qualifyingMonths);
  return Boolean(sponsorOutcome) && sponsorOutcome.eligibilityDate > completionDate;
}

function listSettlementRows(outcome, plan, areAbsencesChecked) {
  const { Your, you } = getPronouns(plan);
  const { pathway, rule, period, peakWindow, restartDate } = outcome;
  const startRow = {
    title: `${Your} time starts`,
    detail: describePeriodStart(period, plan),
    value: formatDate(period.startDate),
  };
  const lengthRow = {
    title: 'Qualifying period',
    detail: describeCondition(outcome),
    value: `+ ${formatMonths(pathway.qualifyingMonths)}`,
  };
  if (!peakWindow) {
    const detail = 'Long absences still need explaining';
    return [startRow, lengthRow, { title: 'Days away', detail, value: 'No limit' }];
  }

  const usage = `${peakWindow.dayCount} of ${rule.maxDaysInWindow}`;
  if (!restartDate) {
    const detail = areAbsencesChecked ? `Highest: ${usage}` : 'Not checked';
    return [startRow, lengthRow, { title: 'Days over the limit', detail, value: '+ 0 days' }];
  }
  return [
    { ...startRow, title: `${Your} time started` },
    {
      title: 'Over the limit',
      detail: `${usage} days in ${formatDateRange(peakWindow.startDate, peakWindow.endDate)}`,
      value: formatCount(peakWindow.dayCount - rule.maxDaysInWindow, 'day'),
    },
    {
      title: `${Your} time restarted`,
      detail: `The day ${you} came back`,
      value: formatDate(restartDate),
    },
    lengthRow,
  ];
}

function describePeriodStart({ startDate, firstVisa }, plan) {
  const isSponsorVisa = Boolean(plan.sponsorPlan) && firstVisa !== plan.currentVisa;
  const { you, your } = getPronouns(isSponsorVisa ? plan.sponsorPlan : plan);
  const visaName = getVisaName(firstVisa.visaType);
  if (firstVisa === plan.settlement.switchVisa) return `If ${you} switch to a ${visaName}`;
  if (isSponsorVisa) return `With your ${visaName}`;
  return startDate === firstVisa.startDate
    ? visaName
    : `The day ${you} arrived on ${your} ${visaName}`;
}

function listCitizenshipRows(outcome, plan, areAbsencesChecked) {
  const { pathway, rule, period, baseDate, eligibilityDate, settledDate, settlementOutcome } =
    outcome;
  const delayDayCount = countDaysBetween(
    getLatestDate(baseDate, getAssessmentDate(plan, 'citizenship')),
    eligibilityDate,
  );
  const limits = `At most ${rule.maxTotalDays} days away, ${rule.finalYearMax} in the last year, and in the UK on the period’s first day`;
  return [
    {
      title: `${getPronouns(plan).You} came to live in the UK`,
      value: formatDate(period.startDate),
    },
    { title: 'Time living in the UK', value: `+ ${formatMonths(pathway.qualifyingMonths)}` },
    {
      title: 'Settled (ILR) from',
      detail: settlementOutcome
        ? 'If granted that day. A later decision moves your date.'
        : undefined,
      value: formatDate(settledDate),
    },
    {
      title: 'Wait after settlement',
      value: pathway.waitMonths > 0 ? `+ ${formatMonths(pathway.waitMonths)}` : 'None',
    },
    { title: 'Both are complete', value: formatDate(baseDate) },
    {
      title: 'Wait for days away',
      detail: areAbsencesChecked ? limits : 'Not checked',
      value: `+ ${formatCount(delayDayCount, 'day')}`,
    },
  ];
}
