import { formatPence } from '../format';
import { findRequirementTemplate } from '../route/content';

/**
 * Returns a requirement's current help, which starts with the price of its charge if it has one.
 * The user's own requirements have no help.
 */
export function describeRequirement({ key }, content, charge) {
  const help = findRequirementTemplate(content, key)?.help;
  return charge ? `${describePrice(charge.fee)}. ${help}` : help;
}

function describePrice(fee) {
  if (!fee) return 'Usually not charged for your visa';
  return `${formatPence(fee.amountPence)}${fee.unit === 'year' ? ' a year' : ''}`;
}
