import { deriveId } from '../ids';

/** Returns the badges that the user's progress earns now. An id is the same on every device. */
export function listEarnedBadges({ roadmap, hasAttachment }) {
  const completeSteps = roadmap.steps.filter(({ readiness }) => readiness.percent === 100);
  return [
    ...(hasAttachment ? [createBadge('first_doc')] : []),
    ...completeSteps.map((step) => createBadge('step_complete', step.id)),
    ...(roadmap.readiness.percent === 100 ? [createBadge('ready_100')] : []),
  ];
}

function createBadge(kind, ...subjectIds) {
  return { type: 'badge', id: deriveId('badge', kind, ...subjectIds), kind };
}
