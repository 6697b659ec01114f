import { deriveId } from '../ids';
import { findTemplate } from './content';
import { hasExpiry } from './visas';

const NEW_APPLICATION = {
  type: 'application',
  // An account has one application. A fixed id merges routes that two devices set up.
  id: deriveId('application'),
  status: 'planning',
  dependantIds: [],
  pathwayKey: null,
  switchDate: null,
  extensionCount: 0,
  submissionKind: null,
  submittedDate: null,
};

/** Converts the route form's answers to Application fields, dropping those that do not apply. */
function toApplicationFields(answers, content) {
  const isTemporary = hasExpiry(answers.visaType);
  return {
    templateId: findTemplate(content, answers).id,
    goal: answers.goal,
    visaStart: answers.visaStart,
    visaExpiry: isTemporary ? answers.visaExpiry : null,
    firstEntryDate: isTemporary ? answers.firstEntryDate : null,
    residenceStartDate: answers.residenceStartDate,
    hasBritishSpouse: answers.hasBritishSpouse,
  };
}

/** Applies the route form's answers to an existing application, or to a new one if it is null. */
export function applyRouteAnswers(application, answers, content) {
  return { ...NEW_APPLICATION, ...application, ...toApplicationFields(answers, content) };
}

/** Returns the route form's initial answers. plan is null for a user without a route. */
export function toRouteAnswers(plan) {
  const { template, application } = plan ?? {};
  return {
    country: template?.country ?? 'UK',
    visaType: template?.visaType ?? null,
    goal: application?.goal ?? null,
    visaStart: application?.visaStart ?? null,
    visaExpiry: application?.visaExpiry ?? null,
    firstEntryDate: application?.firstEntryDate ?? null,
    residenceStartDate: application?.residenceStartDate ?? null,
    hasBritishSpouse: application?.hasBritishSpouse ?? false,
  };
}
