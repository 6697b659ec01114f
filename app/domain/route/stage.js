import { groupBy } from '../collections';

/**
 * Keeps the first of the outcomes that share a date, and plans for the first of all, because a
 * missed one-off chance cannot be recovered.
 *
 * @param {import('./planRoute').Outcome[]} possibleOutcomes The most urgent first.
 * @returns {import('./planRoute').Stage}
 */
export function createStage(possibleOutcomes) {
  const outcomesByDate = groupBy(possibleOutcomes, (outcome) => outcome.eligibilityDate);
  const outcomes = [...outcomesByDate.values()].map(([outcome]) => outcome);
  return { outcomes, planned: outcomes[0] };
}
