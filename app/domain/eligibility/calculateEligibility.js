import { listLookbackLimits } from '../absences/windows';
import { addDays, addMonths, getLatestDate } from '../dates';
import { applyLookbackRule } from './lookbackRule';
import { applyRollingRule } from './rollingRule';

/**
 * Calculates when a qualifying period is complete.
 *
 * @param {object} input The input of evaluateAbsences without periodEndDate, and:
 * @param {number} input.qualifyingMonths
 * @param {number} input.earlyApplicationDays
 * @param {string} [input.notBeforeDate]
 */
export function calculateEligibility(input) {
  const { rule, periodStartDate, qualifyingMonths, earlyApplicationDays, notBeforeDate } = input;

  function getCompletionDate(startDate) {
    return getLatestDate(addMonths(startDate, qualifyingMonths), notBeforeDate);
  }

  const baseDate = getCompletionDate(periodStartDate);
  let result = {
    baseDate,
    eligibilityDate: baseDate,
    discretionaryDate: null,
    peakWindow: null,
    restartDate: null,
    ineligibleRanges: [],
  };
  if (rule.windowDays) {
    result = { ...result, ...applyRollingRule(input, getCompletionDate) };
  }
  if (listLookbackLimits(rule).length > 0) {
    result = { ...result, ...applyLookbackRule(input, result.eligibilityDate) };
  }
  return { ...result, applyFromDate: addDays(result.eligibilityDate, -earlyApplicationDays) };
}
