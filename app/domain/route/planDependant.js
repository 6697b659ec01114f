import { findTemplate } from './content';
import { addStages } from './planRoute';
import { findPendingSubmission, NO_SUBMISSION } from './submission';
import { hasExpiry, listEntryAbsences } from './visas';

// Partner visas need a settled sponsor, so beside a temporary visa this type means `dependant`.
const PARTNER_VISA_TYPE = 'spouse_partner';
const DEFAULT_SPONSOR_VISA_TYPE = 'skilled_worker';

/**
 * Returns a dependant's plan, in the shape of planRoute's. Only a partner has stages: on the main
 * applicant's pathways with a dependant visa, or else on those of their own visa.
 */
export function planDependant({ dependant, absences, mainPlan }) {
  const { content, today } = mainPlan;
  const currentVisa = {
    visaType: dependant.visaType,
    startDate: dependant.visaStart,
    expiryDate: dependant.visaExpiry,
    firstEntryDate: dependant.firstEntryDate,
  };
  const sponsorPlan = isSponsored(dependant, mainPlan) ? mainPlan : null;
  const template = sponsorPlan
    ? findSponsorTemplate(mainPlan)
    : findTemplate(content, { ...mainPlan.template, visaType: dependant.visaType });

  const route = {
    dependant,
    sponsorPlan,
    application: toDependantApplication(dependant, mainPlan),
    template: template ?? mainPlan.template,
    content,
    currentVisa,
    visaHistory: [currentVisa],
    absences: [...absences, ...listEntryAbsences([currentVisa])],
    today,
  };
  const hasStages = dependant.relationship === 'partner' && dependant.visaStart && template;
  if (!hasStages) return { ...route, settlement: null, citizenship: null, nextStage: null };

  const plan = addStages(route);
  if (!isSubmissionPremature(plan)) return plan;
  return addStages({ ...route, application: { ...route.application, ...NO_SUBMISSION } });
}

/** Whether a dependant's status allows them to join the main applicant's application of kind. */
export function canJoinSubmission(dependant, mainPlan, kind) {
  return kind === 'citizenship' ? dependant.visaType === 'ilr' : isSponsored(dependant, mainPlan);
}

/** A partner whose own period is not complete is no part of the pending application. */
function isSubmissionPremature({ application, settlement, citizenship }) {
  const stage = { settlement, citizenship }[findPendingSubmission(application)?.kind];
  return Boolean(stage) && !stage.planned.submittedDate;
}

function isSponsored({ visaType }, { currentVisa }) {
  return (
    visaType === 'dependant' || (visaType === PARTNER_VISA_TYPE && hasExpiry(currentVisa.visaType))
  );
}

/** A partner stays on the route of the main applicant's last temporary visa after they settle. */
function findSponsorTemplate({ content, template, visaHistory }) {
  const findFor = (visaType) => findTemplate(content, { ...template, visaType });
  const lastVisa = visaHistory.filter((visa) => hasExpiry(visa.visaType)).at(-1);
  return findFor(lastVisa?.visaType) ?? findFor(DEFAULT_SPONSOR_VISA_TYPE);
}

function toDependantApplication(dependant, mainPlan) {
  const { application, currentVisa } = mainPlan;
  const isApplicant =
    application.dependantIds.includes(dependant.id) &&
    canJoinSubmission(dependant, mainPlan, application.submissionKind);
  return {
    ...application,
    ...(!isSponsored(dependant, mainPlan) && {
      pathwayKey: dependant.pathwayKey,
      switchDate: null,
      nextVisaMonths: null,
      refusedSettlementDate: null,
    }),
    ...(!isApplicant && NO_SUBMISSION),
    visaStart: dependant.visaStart,
    visaExpiry: dependant.visaExpiry,
    firstEntryDate: dependant.firstEntryDate,
    residenceStartDate: dependant.residenceStartDate ?? dependant.firstEntryDate,
    hasBritishSpouse: currentVisa.visaType === 'citizenship',
  };
}
