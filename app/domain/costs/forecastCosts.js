import { groupBy } from '../collections';
import { compareDates } from '../dates';

/**
 * Lists the fees that are neither ticked nor part of a pending application.
 *
 * @param {object[]} familyCharges The result of listCharges.
 * @param {Set<string>} doneIds Ids of the ticked requirements.
 * @returns payments has one item for each step and date, with one charge for each person and fee.
 *   adjustableStep is the first whose fees depend on the visa's length or kind, if there is one.
 */
export function forecastCosts(familyCharges, doneIds) {
  const unpaidCharges = familyCharges.filter(
    ({ id, step }) => !step.submittedDate && !doneIds.has(id),
  );
  const charges = unpaidCharges
    .filter(({ fee }) => fee)
    .sort((left, right) => compareDates(left.date, right.date));

  const chargesByPayment = groupBy(charges, ({ step, date }) => `${step.id}/${date}`);
  const chargesByPerson = groupBy(unpaidCharges, ({ step }) => step.dependant);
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
    adjustableStep: unpaidCharges.find((charge) => charge.hasOverrides)?.step,
  };
}

function sumCharges(charges) {
  return charges.reduce((totalPence, charge) => totalPence + charge.amountPence, 0);
}
