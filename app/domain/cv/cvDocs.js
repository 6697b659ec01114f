export const MAX_CV_TEXT_LENGTH = 50_000;
export const MAX_CV_FILE_BYTES = 10 * 1024 * 1024;
const MAX_PASTED_TITLE_LENGTH = 80;

const MATCH_LEVELS = [
  { minScore: 80, label: 'Strong match', tone: 'primary' },
  { minScore: 60, label: 'Good match', tone: 'primary' },
  { minScore: 35, label: 'Partial match', tone: 'warning' },
  { minScore: 0, label: 'Low match', tone: 'neutral' },
];

export function getMatchLevel(matchScore) {
  return MATCH_LEVELS.find(({ minScore }) => matchScore >= minScore);
}

/**
 * Returns the fields of a CvDoc that describe its job.
 *
 * @param {object | undefined} job A job on the board or a tracked job.
 * @param {string} pastedAdvert Used if there is no job, or the job has no description.
 */
export function toJobFields(job, pastedAdvert) {
  if (job) {
    return {
      jobId: job.jobId ?? job.id,
      jobTitle: job.title,
      employer: job.employer,
      advertText: job.description || pastedAdvert.trim(),
    };
  }
  const advertText = pastedAdvert.trim();
  const firstLine = [...advertText.split('\n')[0].trim()];
  const ellipsis = firstLine.length > MAX_PASTED_TITLE_LENGTH ? '…' : '';
  const jobTitle = firstLine.slice(0, MAX_PASTED_TITLE_LENGTH).join('') + ellipsis;
  return { jobId: null, jobTitle, employer: '', advertText };
}

/** The inverse of toJobFields. */
export function toJob({ jobId, jobTitle, employer, advertText }) {
  return { id: jobId, title: jobTitle, employer, description: advertText };
}

export function findCvDocForJob(cvDocs, { jobId, advertText }) {
  return cvDocs.find((cvDoc) =>
    jobId ? cvDoc.jobId === jobId : !cvDoc.jobId && cvDoc.advertText === advertText,
  );
}
