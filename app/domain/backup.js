export const MIN_PASSWORD_LENGTH = 10;

/** What users recognize as their data. The app derives the other record types from these. */
const CONTENT_KINDS = [
  { label: 'Route', type: 'application' },
  { label: 'Checklist items done', type: 'requirement', isCounted: ({ done }) => done },
  { label: 'Files', type: 'attachment' },
  { label: 'Trips', type: 'absence' },
  { label: 'Dependants', type: 'dependant' },
  { label: 'Earlier visas', type: 'visa' },
  { label: 'Tracked jobs', type: 'job_application' },
  { label: 'CVs', type: 'cv_doc' },
  { label: 'Saved items', type: 'saved_item' },
];

export const COMPARED_TYPES = CONTENT_KINDS.map(({ type }) => type);

export function isPasswordLongEnough(password) {
  return [...password.normalize('NFC')].length >= MIN_PASSWORD_LENGTH;
}

/** Returns { label, backupCount, currentCount } for each kind of data that either side has. */
export function compareContents(backupRecords, currentRecords) {
  return CONTENT_KINDS.map(({ label, type, isCounted = () => true }) => {
    const countRecords = (records) => filterByType(records, type).filter(isCounted).length;
    return {
      label,
      backupCount: countRecords(backupRecords),
      currentCount: countRecords(currentRecords),
    };
  }).filter(({ backupCount, currentCount }) => backupCount + currentCount > 0);
}

/** Counts the attachments that a restore would delete. Equal totals do not rule that out. */
export function countRemovedFiles(backupRecords, currentRecords) {
  const backupIds = new Set(filterByType(backupRecords, 'attachment').map(({ id }) => id));
  return filterByType(currentRecords, 'attachment').filter(({ id }) => !backupIds.has(id)).length;
}

function filterByType(records, type) {
  return records.filter((record) => record.type === type);
}
