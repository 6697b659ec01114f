import { CircleAlert } from '@tamagui/lucide-icons/icons/CircleAlert';
import { Clock } from '@tamagui/lucide-icons/icons/Clock';
import { Hourglass } from '@tamagui/lucide-icons/icons/Hourglass';
import { ShieldCheck } from '@tamagui/lucide-icons/icons/ShieldCheck';

import { CountdownHero } from './CountdownHero';
import { countDaysBetween } from '../../domain/dates';
import { formatDate } from '../../domain/format';
import { findSubmittedDate, isPermissionExtended } from '../../domain/route/submission';
import { calculateExpiryCountdown, getVisaName } from '../../domain/route/visas';

const EXPIRY_APPEARANCES = {
  valid: { tone: 'primary', chip: { label: 'In date', icon: ShieldCheck } },
  warning: { tone: 'warning', chip: { label: 'Expires soon', icon: Clock } },
  danger: { tone: 'danger', chip: { label: 'Act now', icon: CircleAlert } },
  expired: { tone: 'danger', chip: { label: 'Expired', icon: CircleAlert } },
};
const NO_EXPIRY_CHIP = { label: 'No expiry', icon: ShieldCheck };
const PENDING_CHIP = { label: 'Decision pending', icon: Hourglass };

/** Counts down to the visa's expiry or, for a status without one, to the next milestone. */
export function StatusHero({ plan }) {
  const content = plan.currentVisa.expiryDate ? describeVisa(plan) : describePermanentStatus(plan);
  return <CountdownHero title={getVisaName(plan.currentVisa.visaType)} {...content} />;
}

function describeExtendedPermission({ application, currentVisa }) {
  return {
    chip: PENDING_CHIP,
    headline: 'Permission continues',
    startLabel: `You applied on ${formatDate(application.submittedDate)}, so you can stay past ${formatDate(currentVisa.expiryDate)} while you wait for the decision.`,
  };
}

function describeVisa(plan) {
  if (isPermissionExtended(plan)) return describeExtendedPermission(plan);

  const { currentVisa, today } = plan;
  const { status, remainingDayCount, elapsedFraction } = calculateExpiryCountdown(
    currentVisa,
    today,
  );
  const isExpired = status === 'expired';
  return {
    ...EXPIRY_APPEARANCES[status],
    dayCount: Math.abs(remainingDayCount),
    dayCountSuffix: isExpired ? 'since it expired' : 'left',
    percent: elapsedFraction * 100,
    startLabel: `${currentVisa.startDate > today ? 'Starts' : 'Started'} ${formatDate(currentVisa.startDate)}`,
    endLabel: `${isExpired ? 'Expired' : 'Expires'} ${formatDate(currentVisa.expiryDate)}`,
  };
}

function describePermanentStatus({ application, currentVisa, citizenship, today }) {
  const content = {
    chip: NO_EXPIRY_CHIP,
    startLabel: `Granted ${formatDate(currentVisa.startDate)}`,
  };
  if (findSubmittedDate(application, 'citizenship')) {
    return { ...content, chip: PENDING_CHIP, headline: 'Applied for citizenship' };
  }
  if (!citizenship) {
    return { ...content, headline: currentVisa.visaType === 'ilr' ? 'Settled' : 'Citizen' };
  }

  const dayCount = countDaysBetween(today, citizenship.planned.eligibilityDate);
  if (dayCount <= 0) return { ...content, headline: 'Eligible today' };
  return { ...content, dayCount, dayCountSuffix: 'until you can apply for citizenship' };
}
