/** Returns the application that awaits a decision, as { kind, date }, or null. */
export function findPendingSubmission({ status, submissionKind, submittedDate }) {
  if (status !== 'submitted' || !submissionKind || !submittedDate) return null;
  return { kind: submissionKind, date: submittedDate };
}

/** Returns the day on which a stage's rules are tested: its pending application's, or today. */
export function getAssessmentDate({ application, today }, stage) {
  const submission = findPendingSubmission(application);
  return submission?.kind === stage ? submission.date : today;
}
