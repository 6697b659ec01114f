const PAY_SCALE_TITLE =
  /\b((head)?teacher|lecturer|send?co|nurse|midwife|doctor|gp|dentist|pharmacist|paramedic|radiographer|optometrist|podiatrist|psychologist|(physio|psycho|occupational |language )therapist|social worker)s?\b/i;
const PAY_SCALE_SALARY =
  /\b([mu]p[sr]|main (pay )?scale|leadership (pay )?scale|agenda for change|nhs band)\b/i;

export function isIneligible(occupation) {
  return /^ineligible/i.test(occupation?.skillLevel ?? '');
}

export function isRestricted(occupation) {
  return /^medium/i.test(occupation?.skillLevel ?? '');
}

/**
 * In health and education, a national pay scale replaces the general threshold. Without an
 * occupation code, only the job's title and salary text suggest one.
 */
export function mayFollowPayScale({ occupation, title, salaryText = '' }) {
  if (!occupation) return PAY_SCALE_TITLE.test(title) || PAY_SCALE_SALARY.test(salaryText);
  // Occupations that are closed to new applicants also lack a going rate.
  const isClosed = isIneligible(occupation) || /extending/i.test(occupation.skillLevel);
  return !occupation.goingRate && !isClosed;
}
