import { Plus } from '@tamagui/lucide-icons/icons/Plus';
import { Users } from '@tamagui/lucide-icons/icons/Users';
import { useSelector } from 'react-redux';

import { DependantCard } from './DependantCard';
import { Button } from '../../components/Button';
import { PremiumNotice } from '../../components/PremiumNotice';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { LockedState } from '../../components/states/LockedState';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectDependantPlans } from '../../store/route/selectors';
import { selectIsPremium } from '../../store/session/slice';

const BENEFIT =
  'Keep each person’s visa and passport dates, documents and fees together, and see when your partner can settle.';

export function FamilyScreen({ navigation }) {
  const dependantPlans = useSelector(selectDependantPlans);
  const isPremium = useSelector(selectIsPremium);
  const refresh = useSyncRefresh();
  const isEmpty = dependantPlans.length === 0;

  if (isEmpty && !isPremium) {
    return (
      <Screen>
        <LockedState icon={Users} title="Your family in one account" text={BENEFIT} />
      </Screen>
    );
  }
  return (
    <Screen refresh={refresh}>
      <SyncBanner />
      <PremiumNotice text="You can still see and remove your family’s details. Adding and changing them needs Premium." />
      {dependantPlans.map((plan) => (
        <DependantCard key={plan.dependant.id} plan={plan} />
      ))}
      {isEmpty && (
        <EmptyState icon={Users} title="No family members yet" text={BENEFIT}>
          <Button
            icon={Plus}
            label="Add a family member"
            onPress={() => navigation.navigate('Dependant')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
