import { listDeadlineNotices } from '../explanation/notices';
import { formatDate } from '../format';
import { getShortName } from './dependants';
import { isPermissionExtended } from '../route/submission';
import { calculateExpiryCountdown, hasExpiry } from '../route/visas';

/** @returns {import('../explanation/notices').RouteNotice[]} */
export function listDependantNotices(plan) {
  return [
    findVisaNotice(plan),
    ...listDeadlineNotices(plan),
    findPassportNotice(plan.dependant, plan.today),
    findChildNotice(plan.dependant),
  ].filter(Boolean);
}

export function findPassportNotice({ passportExpiry, visaType, visaExpiry }, today) {
  if (!passportExpiry) return null;
  if (passportExpiry < today) return { tone: 'danger', text: 'This passport has expired.' };
  if (hasExpiry(visaType) && passportExpiry < visaExpiry) {
    return { tone: 'warning', text: 'This passport expires before the visa.' };
  }
  return null;
}

/** Warns of a dependant's near or past expiry that the main applicant's countdown does not show. */
export function findExpiryNotice(plan) {
  const { dependant, currentVisa, sponsorPlan, today } = plan;
  const { expiryDate } = currentVisa;
  const isShared =
    expiryDate === sponsorPlan?.currentVisa.expiryDate && !isPermissionExtended(sponsorPlan);
  if (!expiryDate || isShared || isPermissionExtended(plan)) return null;

  const { status } = calculateExpiryCountdown(currentVisa, today);
  if (status === 'valid') return null;
  const verb = status === 'expired' ? 'expired' : 'expires';
  return {
    tone: status === 'warning' ? 'warning' : 'danger',
    title: `${getShortName(dependant)}’s visa ${verb} on ${formatDate(expiryDate)}.`,
  };
}

function findChildNotice({ relationship, visaType }) {
  if (relationship !== 'child' || !hasExpiry(visaType)) return null;
  return {
    tone: 'info',
    text: 'We assume that a child settles once both parents do. Some can apply sooner, so check before you plan on it.',
  };
}

function findVisaNotice(plan) {
  const { currentVisa, sponsorPlan, today } = plan;
  if (!currentVisa.expiryDate) return null;
  if (isPermissionExtended(plan)) {
    const text = 'If they applied with you, their permission continues until the decision.';
    return { tone: 'info', text };
  }
  if (currentVisa.expiryDate < today) {
    const text = 'This visa has expired. If they have a new one, update its date.';
    return { tone: 'danger', text, needsAdvice: true };
  }
  if (currentVisa.expiryDate < sponsorPlan?.currentVisa.expiryDate) {
    const text = `This visa ends before yours. They must apply by ${formatDate(currentVisa.expiryDate)}.`;
    return { tone: 'warning', text };
  }
  return null;
}
