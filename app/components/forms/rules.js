/** Builders of react-hook-form rules. */

import { formatCount } from '../../domain/format';

export function limitLength(maxLength) {
  return {
    maxLength: { value: maxLength, message: `Use at most ${formatCount(maxLength, 'character')}.` },
  };
}

/** Unlike `required`, this also refuses text that is only spaces. */
export function requireText(message, maxLength) {
  return { ...limitLength(maxLength), validate: (text) => Boolean(text?.trim()) || message };
}

export function requireDate(validate) {
  return { required: 'Choose the date.', validate };
}
