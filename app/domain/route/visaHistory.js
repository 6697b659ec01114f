import { findGap } from './qualifyingPeriod';
import { sortVisas } from './visas';

/**
 * Lists the plan's visas, the newest first.
 *
 * @returns gap is the break before the next visa, whatever the user answered about it. isCounted
 *   says whether the visa is part of the settlement period, and is null without such a period.
 */
export function listVisaHistory({ visaHistory, settlement }) {
  const firstVisa = settlement?.planned.period.firstVisa;
  return visaHistory
    .map((visa, index) => {
      const nextVisa = visaHistory[index + 1];
      return {
        visa,
        isCurrent: !nextVisa,
        isCounted: firstVisa ? visa.startDate >= firstVisa.startDate : null,
        replacedDate: nextVisa?.startDate < visa.expiryDate ? nextVisa.startDate : null,
        gap: nextVisa ? findGap({ ...visa, appliedBeforeExpiry: null }, nextVisa) : null,
      };
    })
    .reverse();
}

/**
 * Returns the visas whose gap answer no longer applies, with that answer cleared, because another
 * visa follows them in nextVisas than in visas.
 */
export function clearStaleGapAnswers(visas, nextVisas) {
  return nextVisas
    .filter((visa) => visa.appliedBeforeExpiry !== null)
    .filter((visa) => findSuccessorId(visas, visa) !== findSuccessorId(nextVisas, visa))
    .map((visa) => ({ ...visa, appliedBeforeExpiry: null }));
}

function findSuccessorId(visas, { id }) {
  const sortedVisas = sortVisas(visas);
  return sortedVisas[sortedVisas.findIndex((visa) => visa.id === id) + 1]?.id;
}
