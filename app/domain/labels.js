export const VISA_TYPE_LABELS = {
  skilled_worker: 'Skilled Worker',
  spouse_partner: 'Spouse or partner',
  student: 'Student',
  graduate: 'Graduate',
  family: 'Family',
  ilr: 'Indefinite leave to remain',
  citizenship: 'British citizenship',
  other_work: 'Other work',
  dependant: 'Dependant',
  other: 'Other',
};

export const GOAL_LABELS = {
  settlement: 'Settlement',
  permanent_residence: 'Permanent residence',
  citizenship: 'Citizenship',
};

/** In the order that a checklist shows its groups. */
export const CATEGORY_LABELS = {
  document: 'Documents',
  financial: 'Financial evidence',
  language_test: 'English language',
  fee: 'Fees',
  biometrics: 'Biometrics',
  other: 'Other',
};

export function pickLabels(labels, keys) {
  return Object.fromEntries(keys.map((key) => [key, labels[key]]));
}
