import { findTemplateById } from './content';
import { planCitizenship } from './planCitizenship';
import { planSettlement } from './planSettlement';
import { listEntryAbsences, sortVisas } from './visas';

/**
 * The dates of one pathway for one user: the result of calculateEligibility, and:
 *
 * @typedef {object} Outcome
 * @property {import('../../services/api/schema').SchemaPathway} pathway
 * @property {import('../../services/api/schema').SchemaAbsenceRule} rule
 * @property {{ startDate: string }} period For settlement, the result of findQualifyingPeriod.
 * @property {string | null} deadlineDate The last day to apply.
 * @property {string | null} submittedDate The date of a pending application that it allows.
 * @property {Outcome | null} [sponsorOutcome] Settlement: the main applicant's, for their partner.
 * @property {boolean} [needsExtension] Settlement: permission ends before applyFromDate.
 * @property {Outcome | null} [settlementOutcome] Citizenship: the settlement that it follows.
 *
 * @typedef {object} Stage
 * @property {Outcome[]} outcomes One for each date that is still possible, earliest first.
 * @property {Outcome} planned The outcome that the roadmap follows.
 */

/** Derives every date of the main applicant's route. A stage that is not on the route is null. */
export function planRoute({ application, visas, absences, content, today }) {
  const template = findTemplateById(content, application.templateId);
  const currentVisa = {
    visaType: template.visaType,
    startDate: application.visaStart,
    expiryDate: application.visaExpiry,
    firstEntryDate: application.firstEntryDate,
  };
  const earlierVisas = sortVisas(visas).filter((visa) => visa.startDate < currentVisa.startDate);
  const visaHistory = [...earlierVisas, currentVisa];

  return addStages({
    dependant: null,
    sponsorPlan: null,
    application,
    template,
    content,
    currentVisa,
    visaHistory,
    absences: [...absences, ...listEntryAbsences(visaHistory)],
    today,
  });
}

/** Completes one person's route into a plan. sponsorPlan is the plan that it cannot precede. */
export function addStages(route) {
  const settlement = planSettlement(route);
  const citizenship = planCitizenship(route, settlement);
  return { ...route, settlement, citizenship, nextStage: settlement ?? citizenship };
}
