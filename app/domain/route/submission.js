/** The application that the user sends to the Home Office, from planning to its decision. */

import { hasExpiry } from './visas';

export const NO_SUBMISSION = {
  status: 'planning',
  submissionKind: null,
  submittedDate: null,
  submittedVisaType: null,
};

/** Returns the application that awaits a decision, as { kind, date }, or null. */
export function findPendingSubmission({ status, submissionKind, submittedDate }) {
  if (status !== 'submitted' || !submissionKind || !submittedDate) return null;
  return { kind: submissionKind, date: submittedDate };
}

/** Returns the date of the pending application if it is of one of kinds, or else null. */
export function findSubmittedDate(application, ...kinds) {
  const submission = findPendingSubmission(application);
  return kinds.includes(submission?.kind) ? submission.date : null;
}

/** Returns the day on which a stage's rules are tested: its pending application's, or today. */
export function getAssessmentDate({ application, today }, stageName) {
  return findSubmittedDate(application, stageName) ?? today;
}

/** Whether a pending application keeps the visa valid past its expiry. Naturalisation never does. */
export function isPermissionExtended({ application, currentVisa }) {
  const submittedDate = findSubmittedDate(application, 'extension', 'switch', 'settlement');
  return submittedDate !== null && submittedDate <= currentVisa.expiryDate;
}

/** Whether an application for another temporary visa, sent before expiry, awaits a decision. */
export function isRenewalPending(route) {
  return isPermissionExtended(route) && route.application.submissionKind !== 'settlement';
}

/** Returns what the holder of visaType can apply for. A Graduate visa cannot be extended. */
export function listSubmissionKinds(visaType) {
  if (!hasExpiry(visaType)) return visaType === 'ilr' ? ['citizenship'] : [];
  return [visaType !== 'graduate' && 'extension', 'switch', 'settlement'].filter(Boolean);
}

/** Returns the pending application's kind, or else the kind that the plan needs next. */
export function getNextSubmissionKind({ application, currentVisa, settlement }) {
  const pendingKind = findPendingSubmission(application)?.kind;
  if (pendingKind) return pendingKind;
  if (!settlement) return listSubmissionKinds(currentVisa.visaType)[0] ?? null;
  if (settlement.switchVisa) return 'switch';
  return settlement.planned.needsExtension ? 'extension' : 'settlement';
}

export function isSent(status) {
  return status === 'submitted' || status === 'decided';
}

/** Converts the status form's values to Application fields. A stored `decided` is a refusal. */
export function toStatusFields(values) {
  const { status, submissionKind, submittedDate, submittedVisaType, refusedSettlementDate } =
    values;
  if (!isSent(status)) {
    return { ...NO_SUBMISSION, status, refusedSettlementDate };
  }
  const isSettlementRefused = status === 'decided' && submissionKind === 'settlement';
  return {
    status,
    submissionKind,
    submittedDate,
    submittedVisaType: submissionKind === 'switch' ? submittedVisaType : null,
    refusedSettlementDate: isSettlementRefused ? submittedDate : refusedSettlementDate,
  };
}
