import { groupBy } from '../collections';
import { compareDates, getLatestDate } from '../dates';
import { listPersonSteps } from '../roadmap/personSteps';
import { findFee, findRequirementTemplate } from '../route/content';

// The health surcharge is charged for each half-year that has begun.
const CHARGE_PERIOD_MONTHS = 6;

/**
 * Lists the fees that are neither ticked nor part of a pending application.
 *
 * @param {object} input
 * @param {Set<string>} input.doneIds Ids of the ticked requirements.
 * @returns payments has one item for each step and date, with one charge for each person and fee.
 *   adjustableStep is the first whose fees depend on the visa's length or kind, if there is one.
 */
export function forecastCosts({ plan, dependantPlans, doneIds }) {
  const allCharges = listPersonSteps(plan, dependantPlans)
    .filter((step) => !step.submittedDate)
    .flatMap((step) => listCharges(step, plan))
    .filter(({ id }) => !doneIds.has(id));
  const charges = allCharges
    .filter(({ fee }) => fee)
    .sort((left, right) => compareDates(left.date, right.date));

  const chargesByPayment = groupBy(charges, ({ step, date }) => `${step.id}/${date}`);
  const chargesByPerson = groupBy(allCharges, ({ step }) => step.dependant);
  const chargesBySource = groupBy(charges, ({ fee }) => fee.sourceUrl);
  return {
    totalPence: sumCharges(charges),
    payments: [...chargesByPayment].map(([key, group]) => ({
      key,
      step: group[0].step,
      date: group[0].date,
      charges: group,
      totalPence: sumCharges(group),
    })),
    people: [...chargesByPerson].map(([dependant, group]) => ({
      dependant,
      totalPence: sumCharges(group),
    })),
    sources: [...chargesBySource.values()].map(([{ fee }]) => fee),
    adjustableStep: allCharges.find((charge) => charge.hasOverrides)?.step,
  };
}

function listCharges(step, { application, content, today }) {
  const feeRequirements = step.requirements
    .map(({ id, key }) => ({ id, feeKey: findRequirementTemplate(content, key).feeKey }))
    .filter(({ feeKey }) => feeKey);
  // Every route shares the surcharge, so the application fee decides whether overrides can apply.
  const hasOverrides = feeRequirements.some(
    ({ feeKey }) =>
      findFee(content, feeKey).unit === 'application' &&
      content.feeOverrides.some((override) => override.feeKey === feeKey),
  );
  const visa = {
    monthCount: step.visaMonths,
    isHealthAndCare: hasOverrides && application.isHealthAndCare,
  };
  const date = getLatestDate(step.stage?.planned.applyFromDate ?? step.dueDate, today);

  return feeRequirements.map(({ id, feeKey }) => {
    const fee = resolveFee(content, feeKey, visa);
    const yearCount = fee?.unit === 'year' ? countChargedYears(visa.monthCount) : null;
    const amountPence = fee ? Math.round(fee.amountPence * (yearCount ?? 1)) : 0;
    return { id, step, date, fee, yearCount, amountPence, hasOverrides };
  });
}

/** Returns the fee that the visa is charged in place of feeKey, or undefined if it is exempt. */
function resolveFee(content, feeKey, { monthCount, isHealthAndCare }) {
  const override = content.feeOverrides.find(
    (candidate) =>
      candidate.feeKey === feeKey &&
      (isHealthAndCare || !candidate.requiresHealthAndCare) &&
      monthCount <= (candidate.maxVisaMonths ?? Infinity),
  );
  return findFee(content, override ? override.replacementFeeKey : feeKey);
}

function countChargedYears(monthCount) {
  return (Math.ceil(monthCount / CHARGE_PERIOD_MONTHS) * CHARGE_PERIOD_MONTHS) / 12;
}

function sumCharges(charges) {
  return charges.reduce((totalPence, charge) => totalPence + charge.amountPence, 0);
}
