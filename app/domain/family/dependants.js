import { addMonths, compareDates } from '../dates';
import { VISA_TYPE_LABELS } from '../labels';

const VISIBLE_PASSPORT_LENGTH = 4;
const MAX_SHORT_NAME_LENGTH = 30;

export const RELATIONSHIP_LABELS = { partner: 'Partner', child: 'Child', other: 'Other' };

export function calculateAge(dob, date) {
  const yearCount = Number(date.slice(0, 4)) - Number(dob.slice(0, 4));
  return addMonths(dob, yearCount * 12) > date ? yearCount - 1 : yearCount;
}

/** Puts partners first, then everyone else from the oldest. */
export function sortDependants(dependants) {
  const getRank = ({ relationship }) => Number(relationship !== 'partner');
  return [...dependants].sort(
    (left, right) => getRank(left) - getRank(right) || compareDates(left.dob, right.dob),
  );
}

/** Keeps the plans of the dependants whom the main applicant's application includes. */
export function listIncludedPlans({ application }, dependantPlans) {
  return dependantPlans.filter(({ dependant }) => application.dependantIds.includes(dependant.id));
}

export function getShortName({ name }) {
  return [...name.split(' ')[0]].slice(0, MAX_SHORT_NAME_LENGTH).join('');
}

export function maskPassportNumber(passportNumber) {
  return `••••${passportNumber.slice(-VISIBLE_PASSPORT_LENGTH)}`;
}

export function describeDependant({ relationship, dob, visaType }, today) {
  const detail =
    relationship === 'child' ? `age ${calculateAge(dob, today)}` : VISA_TYPE_LABELS[visaType];
  return `${RELATIONSHIP_LABELS[relationship]} · ${detail}`;
}
