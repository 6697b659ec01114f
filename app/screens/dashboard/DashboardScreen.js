import { useSelector } from 'react-redux';
import { XStack } from 'tamagui';

import { AbsenceTile } from './AbsenceTile';
import { ExpiredVisaCard } from './ExpiredVisaCard';
import { NextStepsCard } from './NextStepsCard';
import { PossibleDatesCard } from './PossibleDatesCard';
import { ReadinessTile } from './ReadinessTile';
import { RefusedPhotoNotices } from './RefusedPhotoNotices';
import { StatusHero } from './StatusHero';
import { RouteNotices } from '../../components/RouteNotices';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { GoalReachedState } from '../../components/states/GoalReachedState';
import { NoRouteState } from '../../components/states/NoRouteState';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { isVisaExpired, listStatusNotices } from '../../domain/explanation/applicationStatus';
import { listDeadlineNotices } from '../../domain/explanation/notices';
import { findPendingSubmission } from '../../domain/route/submission';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectPlan } from '../../store/route/selectors';
import { BadgesCard } from '../badges/BadgesCard';
import { FamilyExpiryNotices } from '../family/FamilyExpiryNotices';
import { NotificationsBanner } from '../reminders/NotificationsBanner';
import { PermissionRationaleSheet } from '../reminders/PermissionRationaleSheet';
import { ReminderBell } from '../reminders/ReminderBell';

export function DashboardScreen() {
  const plan = useSelector(selectPlan);
  const refresh = useSyncRefresh();
  return (
    <Screen refresh={refresh}>
      <ScreenTitle title="Home">
        <ReminderBell />
      </ScreenTitle>
      <SyncBanner />
      <RefusedPhotoNotices />
      {plan ? <RouteOverview plan={plan} /> : <NoRouteState />}
      <PermissionRationaleSheet />
    </Screen>
  );
}

function RouteOverview({ plan }) {
  if (!plan.nextStage) {
    return (
      <>
        <StatusHero plan={plan} />
        <FamilyExpiryNotices />
        <NotificationsBanner />
        <NextStepsCard plan={plan} />
        {plan.currentVisa.visaType === 'ilr' && (
          <XStack>
            <AbsenceTile />
          </XStack>
        )}
        <GoalReachedState visaType={plan.currentVisa.visaType} />
      </>
    );
  }
  return (
    <>
      <StatusHero plan={plan} />
      <RouteNotices notices={listStatusNotices(plan)} />
      {isVisaExpired(plan) && !findPendingSubmission(plan.application) && <ExpiredVisaCard />}
      <RouteNotices notices={listDeadlineNotices(plan)} />
      <FamilyExpiryNotices />
      <NotificationsBanner />
      <NextStepsCard plan={plan} />
      {plan.nextStage.outcomes.length > 1 && <PossibleDatesCard plan={plan} />}
      <XStack flexWrap="wrap" gap="$md">
        <ReadinessTile />
        <AbsenceTile />
      </XStack>
      <BadgesCard />
    </>
  );
}
