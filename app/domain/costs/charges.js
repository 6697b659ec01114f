import { getLatestDate } from '../dates';
import { listPersonSteps } from '../roadmap/personSteps';
import { findFee, findRequirementTemplate } from '../route/content';

// The health surcharge is charged for each half-year that has begun.
const CHARGE_PERIOD_MONTHS = 6;

/**
 * Returns one charge for each fee requirement of the family, with that requirement's id. fee is
 * undefined where the visa is exempt.
 */
export function listCharges({ plan, dependantPlans }) {
  return listPersonSteps(plan, dependantPlans).flatMap((step) => listStepCharges(step, plan));
}

function listStepCharges(step, { application, content, today }) {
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
