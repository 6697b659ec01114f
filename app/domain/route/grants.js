/** The record changes that follow from a granted extension, switch, settlement or citizenship. */

import { getVisaTypeResets, isVisaSwitch, NO_ROUTE_CHOICES } from './application';
import { findTemplate } from './content';
import { findGap } from './qualifyingPeriod';
import { NO_SUBMISSION } from './submission';
import { hasExpiry } from './visas';

/** The Application fields that every grant resets. */
const GRANT_RESET_FIELDS = [...Object.keys(NO_SUBMISSION), 'switchDate'];
const SWITCH_RESET_FIELDS = [...GRANT_RESET_FIELDS, ...Object.keys(NO_ROUTE_CHOICES)];

const pickFields = (record, names) => Object.fromEntries(names.map((name) => [name, record[name]]));

/**
 * @typedef {object} Grant
 * @property {'extension' | 'switch' | 'settlement' | 'citizenship'} kind
 * @property {string | null} visaType Read only for a switch.
 * @property {string} visaStart
 * @property {string | null} visaExpiry
 * @property {string | null} firstEntryDate
 * @property {boolean | null} appliedBeforeExpiry Read only where visaStart leaves a gap.
 */

export function getGrantedVisaType({ kind, visaType }, currentVisa) {
  return {
    extension: currentVisa.visaType,
    switch: visaType,
    settlement: 'ilr',
    citizenship: 'citizenship',
  }[kind];
}

export function listSwitchVisaTypes({ content, template }) {
  return content.templates
    .filter(({ country, goal }) => country === template.country && goal === template.goal)
    .map(({ visaType }) => visaType)
    .filter((visaType) => hasExpiry(visaType) && visaType !== template.visaType);
}

export function hasGapBefore(visaStart, currentVisa) {
  return Boolean(
    visaStart && currentVisa.expiryDate && findGap(currentVisa, { startDate: visaStart }),
  );
}

/** Returns the updated application and dependants, and the current visa as a record of the history. */
export function applyGrant(plan, grant, dependants) {
  const { application, currentVisa } = plan;
  const grantedVisa = {
    visaType: getGrantedVisaType(grant, currentVisa),
    startDate: grant.visaStart,
    expiryDate: grant.visaExpiry,
    firstEntryDate: grant.firstEntryDate,
  };
  const hasGap = hasGapBefore(grant.visaStart, currentVisa);
  return {
    application: {
      ...replaceCurrentVisa(plan, grantedVisa),
      extensionCount: application.extensionCount + Number(grant.kind === 'extension'),
    },
    earlierVisa: {
      ...currentVisa,
      type: 'visa',
      expiryDate: currentVisa.expiryDate ?? grant.visaStart,
      appliedBeforeExpiry: hasGap ? grant.appliedBeforeExpiry : null,
      applicationFields: pickFields(application, SWITCH_RESET_FIELDS),
      dependantVisas: dependants.map(toDependantVisa),
    },
    dependants: dependants.map((dependant) => applyDependantGrant(dependant, grant)),
  };
}

function toDependantVisa({ id, visaType, visaStart, visaExpiry, firstEntryDate }) {
  return { id, visaType, visaStart, visaExpiry, firstEntryDate };
}

/** Returns a dependant who received the same grant as the main applicant. */
function applyDependantGrant(dependant, grant) {
  if (grant.kind === 'extension' || grant.kind === 'switch') {
    return { ...dependant, visaExpiry: grant.visaExpiry };
  }
  return {
    ...dependant,
    visaType: getGrantedVisaType(grant, dependant),
    visaStart: grant.visaStart,
    visaExpiry: null,
    firstEntryDate: null,
    residenceStartDate:
      dependant.residenceStartDate ?? dependant.firstEntryDate ?? dependant.visaStart,
  };
}

/** Returns the visa that becomes current again if the last grant is undone, or null. */
export function findRestorableVisa({ content, template, visaHistory }) {
  const visa = visaHistory.at(-2);
  return visa && findTemplate(content, { ...template, visaType: visa.visaType }) ? visa : null;
}

/** Returns the application with visa, the result of findRestorableVisa, as its current visa. */
export function revertGrant(plan, visa) {
  const wasExtension = visa.visaType === plan.currentVisa.visaType;
  const wasSwitch = isVisaSwitch(visa.visaType, plan.currentVisa.visaType);
  const resetFields = wasSwitch ? SWITCH_RESET_FIELDS : GRANT_RESET_FIELDS;
  return {
    ...replaceCurrentVisa(plan, visa),
    ...(visa.applicationFields && pickFields(visa.applicationFields, resetFields)),
    extensionCount: Math.max(0, plan.application.extensionCount - Number(wasExtension)),
  };
}

/** Returns the dependants who shared the grant that replaced visa, with their visas before it. */
export function revertDependantGrants(dependants, { dependantVisas = [] }) {
  return dependants.flatMap((dependant) => {
    const dependantVisa = dependantVisas.find(({ id }) => id === dependant.id);
    return dependantVisa ? [{ ...dependant, ...dependantVisa }] : [];
  });
}

function replaceCurrentVisa({ application, template, content }, visa) {
  const { visaType, startDate, expiryDate, firstEntryDate } = visa;
  return {
    ...application,
    ...getVisaTypeResets(template.visaType, visaType),
    ...NO_SUBMISSION,
    templateId: findTemplate(content, { ...template, visaType }).id,
    visaStart: startDate,
    visaExpiry: hasExpiry(visaType) ? expiryDate : null,
    firstEntryDate: hasExpiry(visaType) ? firstEntryDate : null,
    switchDate: null,
  };
}
