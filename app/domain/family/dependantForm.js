/** The dependant form's rules, each of which returns a message if invalid, and its conversions. */

import { addMonths } from '../dates';
import { hasExpiry } from '../route/visas';

const PASSPORT_NUMBER_PATTERN = /^[a-z0-9]{6,12}$/i;
const MAX_MONTHS_UNTIL_EXPIRY = 120;

export const NEW_DEPENDANT = {
  type: 'dependant',
  name: '',
  relationship: null,
  dob: null,
  passportNumber: '',
  passportExpiry: null,
  visaType: 'dependant',
  visaStart: null,
  visaExpiry: null,
  firstEntryDate: null,
  residenceStartDate: null,
  pathwayKey: null,
};

export function validatePassportNumber(text) {
  if (!PASSPORT_NUMBER_PATTERN.test(removeSpaces(text))) return 'Enter 6 to 12 letters or numbers.';
}

/** visaStart is that of the first visa, so extensions can put visaExpiry any time after it. */
export function validateDependantVisaExpiry(visaExpiry, { relationship, visaStart }, today) {
  if (relationship === 'partner' && visaExpiry <= visaStart) {
    return 'The expiry date must be after the start date.';
  }
  if (visaExpiry > addMonths(today, MAX_MONTHS_UNTIL_EXPIRY)) {
    return 'This is more than 10 years from now. Check the year.';
  }
}

/** Converts the form's values to a Dependant, dropping those that do not apply. */
export function toDependant(values) {
  const isPartner = values.relationship === 'partner';
  const isTemporary = hasExpiry(values.visaType);
  return {
    ...values,
    name: values.name.trim().replace(/\s+/g, ' '),
    passportNumber: removeSpaces(values.passportNumber).toUpperCase(),
    visaStart: isPartner && values.visaType !== 'citizenship' ? values.visaStart : null,
    visaExpiry: isTemporary ? values.visaExpiry : null,
    firstEntryDate: isPartner && isTemporary ? values.firstEntryDate : null,
  };
}

function removeSpaces(text) {
  return text.replace(/\s/g, '');
}
