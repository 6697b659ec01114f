import { CircleAlert } from '@tamagui/lucide-icons/icons/CircleAlert';
import { Clock } from '@tamagui/lucide-icons/icons/Clock';
import { ShieldCheck } from '@tamagui/lucide-icons/icons/ShieldCheck';

import { CountdownHero } from './CountdownHero';
import { countDaysBetween } from '../../domain/dates';
import { formatDate } from '../../domain/format';
import { calculateExpiryCountdown, getVisaName } from '../../domain/route/visas';

const EXPIRY_APPEARANCES = {
  valid: { tone: 'primary', chip: { label: 'In date', icon: ShieldCheck } },
  warning: { tone: 'warning', chip: { label: 'Expires soon', icon: Clock } },
  danger: { tone: 'danger', chip: { label: 'Act now', icon: CircleAlert } },
  expired: { tone: 'danger', chip: { label: 'Expired', icon: CircleAlert } },
};
const NO_EXPIRY_CHIP = { label: 'No expiry', icon: ShieldCheck };

/** Counts down to the visa's expiry or, for a status without one, to the next milestone. */
export function StatusHero({ plan }) {
  const content = plan.currentVisa.expiryDate ? describeVisa(plan) : describePermanentStatus(plan);
  return <CountdownHero title={getVisaName(plan.currentVisa.visaType)} {...content} />;
}

function describeVisa({ currentVisa, today }) {
  const { status, remainingDayCount, elapsedFraction } = calculateExpiryCountdown(
    currentVisa,
    today,
  );
  const isExpired = status === 'expired';
  return {
    ...EXPIRY_APPEARANCES[status],
    dayCount: Math.abs(remainingDayCount),
    dayCountSuffix: isExpired ? 'ago' : 'left',
    percent: elapsedFraction * 100,
    startLabel: `${currentVisa.startDate > today ? 'Starts' : 'Started'} ${formatDate(currentVisa.startDate)}`,
    endLabel: `${isExpired ? 'Expired' : 'Expires'} ${formatDate(currentVisa.expiryDate)}`,
  };
}

function describePermanentStatus({ currentVisa, citizenship, today }) {
  const content = {
    chip: NO_EXPIRY_CHIP,
    startLabel: `Granted ${formatDate(currentVisa.startDate)}`,
  };
  if (!citizenship)
    return { ...content, headline: currentVisa.visaType === 'ilr' ? 'Settled' : 'Citizen' };

  const dayCount = countDaysBetween(today, citizenship.planned.eligibilityDate);
  if (dayCount === 0) return { ...content, headline: 'Time complete' };
  return { ...content, dayCount, dayCountSuffix: 'until you can apply' };
}
