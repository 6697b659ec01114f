import { addDays, compareDates, countDaysBetween } from '../dates';
import { VISA_TYPE_LABELS } from '../labels';

const EXPIRY_WARNING_DAYS = 90;
const EXPIRY_DANGER_DAYS = 30;

export function hasExpiry(visaType) {
  return visaType !== 'ilr' && visaType !== 'citizenship';
}

export function getVisaName(visaType) {
  const label = VISA_TYPE_LABELS[visaType];
  return hasExpiry(visaType) ? `${label} visa` : label;
}

export function sortVisas(visas) {
  return [...visas].sort((left, right) => compareDates(left.startDate, right.startDate));
}

/** Returns the assumed length of a visa that a future switch or extension grants. */
export function getNextVisaMonths({ application, template }) {
  return application.nextVisaMonths ?? template.nextVisaMonths;
}

/** A visa is valid through expiryDate, so remainingDayCount is 0 on that day. */
export function calculateExpiryCountdown({ startDate, expiryDate }, today) {
  const remainingDayCount = countDaysBetween(today, expiryDate);
  const elapsedFraction = 1 - remainingDayCount / countDaysBetween(startDate, expiryDate);
  return {
    remainingDayCount,
    elapsedFraction: Math.min(1, Math.max(0, elapsedFraction)),
    status: getExpiryStatus(remainingDayCount),
  };
}

function getExpiryStatus(remainingDayCount) {
  if (remainingDayCount < 0) return 'expired';
  if (remainingDayCount <= EXPIRY_DANGER_DAYS) return 'danger';
  return remainingDayCount <= EXPIRY_WARNING_DAYS ? 'warning' : 'valid';
}

/** Returns the days between each visa's start and its first entry, in the form of trips. */
export function listEntryAbsences(visas) {
  return visas
    .filter((visa) => visa.firstEntryDate > visa.startDate)
    .map((visa) => ({ exitDate: addDays(visa.startDate, -1), returnDate: visa.firstEntryDate }));
}
