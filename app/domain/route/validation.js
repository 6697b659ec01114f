/** Rules of the route form. Each takes a value and all answers, and returns a message if invalid. */

import { addMonths } from '../dates';
import { hasExpiry } from './visas';

const MAX_VISA_MONTHS = 120;
const MAX_MONTHS_UNTIL_START = 12;

export function validateVisaStart(visaStart, { visaType }, today) {
  if (!hasExpiry(visaType) && visaStart > today) return 'This date cannot be in the future.';
  if (visaStart > addMonths(today, MAX_MONTHS_UNTIL_START)) {
    return 'This is more than a year from now. Check the year.';
  }
}

export function validateVisaExpiry(visaExpiry, { visaStart }) {
  if (!visaStart) return;
  if (visaExpiry <= visaStart) return 'The expiry date must be after the start date.';
  if (visaExpiry > addMonths(visaStart, MAX_VISA_MONTHS)) {
    return 'This is more than 10 years after the start. Check the year.';
  }
}

export function validateFirstEntryDate(firstEntryDate, { visaStart, visaExpiry }) {
  if (!firstEntryDate) return;
  if (firstEntryDate < visaStart) {
    return 'This is before your visa started. Leave it empty if you were already in the UK.';
  }
  if (firstEntryDate > visaExpiry) return 'This is after your visa expires.';
}

export function validateResidenceStartDate(
  residenceStartDate,
  { visaType, visaStart, visaExpiry },
) {
  if (hasExpiry(visaType) && residenceStartDate > visaExpiry)
    return 'This is after your visa expires.';
  if (!hasExpiry(visaType) && residenceStartDate > visaStart) {
    return 'This is after you were granted ILR. Enter the day you first came to live here.';
  }
}

export function validateSwitchDate(switchDate, { visaExpiry }, today) {
  if (switchDate < today)
    return 'This is in the past. If you have switched, update your visa instead.';
  if (switchDate > visaExpiry) return 'You must apply to switch before your visa expires.';
}
