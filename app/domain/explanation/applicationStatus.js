import { formatDate } from '../format';
import { describeSubmission } from './summaries';
import { findPendingSubmission, isPermissionExtended } from '../route/submission';

export const STATUS_LABELS = {
  planning: 'Planning',
  preparing: 'Preparing',
  submitted: 'Submitted',
  decided: 'Decided',
};

export const SUBMISSION_KIND_LABELS = {
  extension: 'An extension',
  switch: 'A different visa',
  settlement: 'Settlement (ILR)',
  citizenship: 'British citizenship',
};

export function describeApplicationStatus(application) {
  const submission = findPendingSubmission(application);
  if (submission) return describeSubmission(submission.date);
  return application.status === 'decided' ? 'Decided · refused' : STATUS_LABELS[application.status];
}

export function isVisaExpired(plan) {
  return plan.currentVisa.expiryDate < plan.today && !isPermissionExtended(plan);
}

/** @returns {import('./notices').RouteNotice[]} What the application's status means today. */
export function listStatusNotices(plan) {
  const submission = findPendingSubmission(plan.application);
  const notices = submission
    ? [explainEarlySubmission(plan, submission), explainPendingSubmission(plan, submission)]
    : [explainRefusal(plan) ?? explainExpiry(plan)];
  return notices.filter(Boolean);
}

function explainPendingSubmission(plan, { kind }) {
  if (kind === 'citizenship') {
    return { tone: 'info', text: 'You can travel while you wait for a citizenship decision.' };
  }
  if (!isPermissionExtended(plan)) {
    return {
      tone: 'danger',
      title: 'You applied after your visa expired.',
      text: 'A late application does not continue your permission. Get advice now.',
      needsAdvice: true,
    };
  }
  return {
    tone: 'warning',
    title: 'Do not travel while you wait.',
    text: 'Going outside the UK, Ireland, the Channel Islands or the Isle of Man withdraws your application, even for one night.',
  };
}

function explainEarlySubmission({ settlement, citizenship }, { kind, date }) {
  const applyFromDate = { settlement, citizenship }[kind]?.planned.applyFromDate;
  if (!applyFromDate || applyFromDate <= date) return null;
  return {
    tone: 'danger',
    title: 'You may have applied too early.',
    text: `From what you have told us, the first day to apply is ${formatDate(applyFromDate)}. Check your visa history, and get advice.`,
    needsAdvice: true,
  };
}

function explainRefusal({ application }) {
  if (application.status !== 'decided') return null;
  return {
    tone: 'danger',
    title: 'Your application was refused.',
    text: 'Your decision letter says what you can do, and by when. The time can be very short, so get advice now.',
    needsAdvice: true,
  };
}

function explainExpiry(plan) {
  if (!isVisaExpired(plan)) return null;
  return {
    tone: 'danger',
    title: 'You have not recorded an application or a new visa.',
    text: 'If you have neither, you may have no permission to stay, and the dates below may be wrong. Get advice today.',
    needsAdvice: true,
  };
}
