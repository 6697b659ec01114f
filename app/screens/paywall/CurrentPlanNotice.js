import { useSelector } from 'react-redux';

import { Notice } from '../../components/Notice';
import { describePlan } from '../../domain/premium';
import { selectToday } from '../../store/device/slice';
import { selectIsPremium, selectProfile } from '../../store/session/slice';

/** Renders nothing without an active premium plan. */
export function CurrentPlanNotice() {
  const profile = useSelector(selectProfile);
  const isPremium = useSelector(selectIsPremium);
  const today = useSelector(selectToday);
  if (!isPremium) return null;
  return <Notice tone="primary" text={`You have ${describePlan(profile, today)}.`} />;
}
