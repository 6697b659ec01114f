import {
  buildAbsence,
  buildApplication,
  buildDependant,
  buildRecord,
  buildVisa,
} from '../../builders';

export const listSortedIds = (records) => records.map(({ id }) => id).sort();

/** A record that has no parent, and that the app never generates. */
export function buildJobApplication() {
  return buildRecord('job_application', { state: 'saved', title: 'Nurse', employer: 'NHS' });
}

export function buildJobApplications(length) {
  return Array.from({ length }, buildJobApplication);
}

/** Omits the attachment, which needs an upload. */
export function buildRecordOfEachType() {
  const time = '2199-01-01T09:00:00Z';
  const application = buildApplication();
  const step = buildRecord('route_step', {
    applicationId: application.id,
    title: 'Apply',
    dueDate: '2029-01-10',
    status: 'current',
  });
  return [
    application,
    step,
    buildAbsence(),
    buildDependant(),
    buildJobApplication(),
    buildVisa({ startDate: '2020-01-01', expiryDate: '2023-01-01' }),
    buildRecord('badge', { kind: 'first_doc', earnedAt: time }),
    buildRecord('cv_doc', { sourceText: 'Nurse', matchScore: 50, gaps: [], generatedText: '' }),
    buildRecord('reminder', { kind: 'expiry', fireAt: time }),
    buildRecord('reminder_settings', { disabledKinds: [], leadDays: [7], emailEnabled: false }),
    buildRecord('requirement', { stepId: step.id, category: 'fee', title: 'Pay', done: false }),
    buildRecord('saved_item', { kind: 'resource', itemId: 'fees', title: 'Fees' }),
  ];
}
