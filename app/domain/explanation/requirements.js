import { formatPence } from '../format';
import { findFee, findRequirementTemplate } from '../route/content';

/** Returns the current help and fee of a requirement. The user's own requirements have neither. */
export function describeRequirement({ key }, content) {
  const template = findRequirementTemplate(content, key);
  if (!template?.feeKey) return { help: template?.help };

  const fee = findFee(content, template.feeKey);
  const amount = `${formatPence(fee.amountPence)}${fee.unit === 'year' ? ' a year' : ''}`;
  return { help: `${amount}. ${template.help}`, fee };
}
