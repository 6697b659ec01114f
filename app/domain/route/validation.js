/** Rules of the route's forms. Each takes a value and its context, and returns a message if invalid. */

import { addMonths } from '../dates';
import { formatDate } from '../format';
import { isPermissionExtended } from './submission';
import { hasExpiry } from './visas';

const MAX_VISA_MONTHS = 120;
const MAX_MONTHS_UNTIL_START = 12;

export function validatePastDate(date, today) {
  if (date > today) return 'This date cannot be in the future.';
}

export function validateVisaStart(visaStart, { visaType }, today) {
  if (!hasExpiry(visaType)) return validatePastDate(visaStart, today);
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
    return 'This is before the visa started. Leave it empty for a visa granted in the UK.';
  }
  if (firstEntryDate > visaExpiry) return 'This is after the visa expires.';
}

export function validateResidenceStartDate(
  residenceStartDate,
  { visaType, visaStart, visaExpiry },
) {
  if (hasExpiry(visaType) && residenceStartDate > visaExpiry)
    return 'This is after the visa expires.';
  if (!hasExpiry(visaType) && residenceStartDate > visaStart) {
    return 'This is after ILR was granted. Enter the day of the first move to the UK.';
  }
}

export function validateSwitchDate(switchDate, plan) {
  if (switchDate < plan.today)
    return 'This is in the past. If you have switched, record your new visa instead.';
  if (switchDate > plan.currentVisa.expiryDate && !isPermissionExtended(plan)) {
    return 'You must apply to switch before your visa expires.';
  }
}

export function validateEarlierVisaStart(visaStart, visaId, { currentVisa, visaHistory }) {
  if (visaStart >= currentVisa.startDate) {
    return `An earlier visa must start before ${formatDate(currentVisa.startDate)}, when your current one did.`;
  }
  if (visaHistory.some(({ id, startDate }) => startDate === visaStart && id !== visaId)) {
    return 'You have already added a visa that starts on this day.';
  }
}

export function validateGrantStart(visaStart, visaType, { currentVisa, today }) {
  return (
    validateAfterVisaStart(visaStart, currentVisa) ??
    validateVisaStart(visaStart, { visaType }, today)
  );
}

export function validateSubmittedDate(submittedDate, { currentVisa, today }) {
  return (
    validateAfterVisaStart(submittedDate, currentVisa) ?? validatePastDate(submittedDate, today)
  );
}

function validateAfterVisaStart(date, { startDate }) {
  if (date <= startDate) {
    return `This must be after ${formatDate(startDate)}, when your current permission started.`;
  }
}
