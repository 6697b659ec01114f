import { deriveId } from '../ids';
import { findTemplate, findTemplateById } from './content';
import { NO_SUBMISSION } from './submission';
import { hasExpiry } from './visas';

export const NO_ROUTE_CHOICES = { pathwayKey: null, nextVisaMonths: null, isHealthAndCare: false };

const NEW_APPLICATION = {
  type: 'application',
  // An account has one application. A fixed id merges routes that two devices set up.
  id: deriveId('application'),
  ...NO_SUBMISSION,
  ...NO_ROUTE_CHOICES,
  dependantIds: [],
  switchDate: null,
  extensionCount: 0,
  refusedSettlementDate: null,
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

export function isVisaSwitch(previousVisaType, visaType) {
  return previousVisaType !== visaType && hasExpiry(previousVisaType) && hasExpiry(visaType);
}

/**
 * Returns the Application fields that a change of visa type resets. Settling keeps the route's
 * choices, because a partner still follows them.
 */
export function getVisaTypeResets(previousVisaType, visaType) {
  if (previousVisaType === visaType) return {};
  const isSwitch = isVisaSwitch(previousVisaType, visaType);
  return { ...NO_SUBMISSION, ...(isSwitch && NO_ROUTE_CHOICES), switchDate: null };
}

/** Applies the route form's answers to an existing application, or to a new one if it is null. */
export function applyRouteAnswers(application, answers, content) {
  const previousTemplate = findTemplateById(content, application?.templateId);
  return {
    ...NEW_APPLICATION,
    ...application,
    ...(previousTemplate && getVisaTypeResets(previousTemplate.visaType, answers.visaType)),
    ...toApplicationFields(answers, content),
  };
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
