import { addDays, getEarliestDate, getLatestDate } from '../dates';

/**
 * Returns the last day to apply on a pathway, or null if there is none. The visa's expiry is no
 * deadline where it precedes applyFromDate, because an extension or a switch then comes first.
 */
export function calculateApplicationDeadline(input) {
  const { applyFromDate, visaExpiry } = input;
  return getEarliestDate(
    calculatePathwayDeadline(input),
    visaExpiry >= applyFromDate ? visaExpiry : null,
  );
}

/** Returns the day after which the pathway itself is lost, or null if it stays open. */
export function calculatePathwayDeadline(input) {
  const { effectiveEndDate, deadlineDays } = input.pathway;
  return getEarliestDate(
    effectiveEndDate,
    deadlineDays === null ? null : calculateOneOffDeadline(input),
  );
}

function calculateOneOffDeadline({ pathway, eligibilityDate, visaStart, visaExpiry }) {
  const { deadlineDays, effectiveStartDate } = pathway;
  const deadlineDate = addDays(eligibilityDate, deadlineDays);
  if (!effectiveStartDate) return deadlineDate;

  const wasVisaHeld = visaStart <= effectiveStartDate && effectiveStartDate <= visaExpiry;
  // A deadline cannot pass before the rule that sets it is in force.
  return getLatestDate(deadlineDate, wasVisaHeld ? visaExpiry : addDays(effectiveStartDate, -1));
}
