import { addDays } from '../dates';
import { hasExpiry } from './visas';

/**
 * Finds where the unbroken run of visas that count for a pathway starts.
 *
 * @param {object[]} visas In order of startDate. The run ends with the last one.
 * @returns gap is the break in permission that ended the run, and excludedVisa is the preceding
 *   visa whose type does not count. At most one of them is set.
 */
export function findQualifyingPeriod(visas, { countedVisaTypes, periodStartBasis }) {
  const isCounted = (visa) => countedVisaTypes.includes(visa.visaType);
  const continuesRun = (index) =>
    isCounted(visas[index - 1]) && !findGap(visas[index - 1], visas[index]);

  let firstIndex = visas.length - 1;
  while (firstIndex > 0 && continuesRun(firstIndex)) firstIndex--;

  const firstVisa = visas[firstIndex];
  const previousVisa = visas[firstIndex - 1];
  const startsOnEntry = periodStartBasis === 'first_entry' && Boolean(firstVisa.firstEntryDate);
  return {
    startDate: startsOnEntry ? firstVisa.firstEntryDate : firstVisa.startDate,
    firstVisa,
    gap: previousVisa && isCounted(previousVisa) ? findGap(previousVisa, firstVisa) : null,
    excludedVisa: previousVisa && !isCounted(previousVisa) ? previousVisa : null,
  };
}

/** A partner's time counts only from the day on which the main applicant's does. */
export function findDependantPeriod(visa, sponsorPlan, pathway) {
  const period = findQualifyingPeriod([visa], pathway);
  const sponsorVisas = [...sponsorPlan.visaHistory, sponsorPlan.settlement?.switchVisa].filter(
    (sponsorVisa) => sponsorVisa && hasExpiry(sponsorVisa.visaType),
  );
  if (sponsorVisas.length === 0) return period;

  const { startDate, firstVisa } = findQualifyingPeriod(sponsorVisas, pathway);
  return startDate > period.startDate ? { ...period, startDate, firstVisa } : period;
}

/** Returns the days without permission between two visas. Applying before expiry bridges them. */
export function findGap(visa, nextVisa) {
  const startDate = addDays(visa.expiryDate, 1);
  if (visa.appliedBeforeExpiry || nextVisa.startDate <= startDate) return null;
  return { startDate, endDate: addDays(nextVisa.startDate, -1), visa };
}
