/** Builders of valid records. A test passes only the fields that its idea depends on. */

import { randomUUID } from 'node:crypto';

import content from './fixtures/content.json';
import { planFamily } from '../app/domain/family/planFamily';
import { SELF_ID } from '../app/domain/ids';
import { applyRouteAnswers, toRouteAnswers } from '../app/domain/route/application';
import { planRoute } from '../app/domain/route/planRoute';

export const TODAY = '2027-01-08';

const SKILLED_WORKER_ANSWERS = {
  ...toRouteAnswers(null),
  visaType: 'skilled_worker',
  goal: 'settlement',
  visaStart: '2024-01-10',
  visaExpiry: '2029-01-10',
};

export function buildRecord(type, fields) {
  return { type, id: randomUUID(), updatedAt: '2027-01-01T09:00:00.000Z', ...fields };
}

export function buildProfile(fields) {
  return {
    id: randomUUID(),
    email: 'user@example.com',
    country: 'UK',
    premiumTier: 'free',
    premiumUntil: null,
    createdAt: '2027-01-01T09:00:00Z',
    ...fields,
  };
}

/** Takes Application fields, with visaType in place of templateId. */
export function buildApplication(answers = {}) {
  const { visaType, ...fields } = answers;
  const application = applyRouteAnswers(fields, { ...SKILLED_WORKER_ANSWERS, ...answers }, content);
  return buildRecord('application', application);
}

export function buildVisa(fields) {
  return buildRecord('visa', {
    visaType: 'skilled_worker',
    firstEntryDate: null,
    appliedBeforeExpiry: null,
    ...fields,
  });
}

export function buildAbsence(fields) {
  return buildRecord('absence', {
    personId: SELF_ID,
    exitDate: '2025-03-01',
    returnDate: '2025-03-10',
    country: 'India',
    reason: '',
    permittedReason: null,
    ...fields,
  });
}

export function buildDependant(fields) {
  return buildRecord('dependant', {
    name: 'Amara Okafor',
    relationship: 'partner',
    dob: '1990-05-04',
    passportNumber: 'AB1234821',
    passportExpiry: '2032-06-02',
    visaType: 'dependant',
    visaStart: '2024-05-01',
    visaExpiry: '2029-01-10',
    firstEntryDate: null,
    residenceStartDate: null,
    pathwayKey: null,
    ...fields,
  });
}

/** Returns the plans of a main applicant who includes all of dependants in their application. */
export function buildFamilyPlans(dependants, answers) {
  const plan = buildPlan({ dependantIds: dependants.map(({ id }) => id), ...answers });
  return { plan, dependantPlans: planFamily({ mainPlan: plan, dependants, absences: [] }) };
}

export function buildAttachment(fields) {
  return buildRecord('attachment', {
    requirementId: randomUUID(),
    fileName: 'Passport.pdf',
    storageKey: randomUUID(),
    mimeType: 'application/pdf',
    sizeBytes: 9,
    uploadedAt: '2027-01-01T12:00:00Z',
    ...fields,
  });
}

export function buildPlan({ visas = [], absences = [], today = TODAY, ...answers } = {}) {
  return planRoute({ application: buildApplication(answers), visas, absences, content, today });
}
