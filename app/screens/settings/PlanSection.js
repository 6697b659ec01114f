import { useNavigation } from '@react-navigation/native';
import { Crown } from '@tamagui/lucide-icons/icons/Crown';
import { RotateCcw } from '@tamagui/lucide-icons/icons/RotateCcw';
import { useDispatch, useSelector } from 'react-redux';
import { Spinner } from 'tamagui';

import { ListCard } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { showToast } from '../../components/Toasts';
import { describePlan } from '../../domain/premium';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectToday } from '../../store/device/slice';
import { restorePurchase } from '../../store/purchases/thunks';
import { selectProfile } from '../../store/session/slice';

export function PlanSection() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { billing } = useAdapters();
  const profile = useSelector(selectProfile);
  const today = useSelector(selectToday);
  const { runAction, isRunning, error } = useAsyncAction(async () => {
    await dispatch(restorePurchase());
    showToast('Your purchase is restored.');
  });

  return (
    <Section title="Plan">
      <ListCard>
        <ListRow
          icon={Crown}
          title={describePlan(profile, today)}
          subtitle="See what Premium gives"
          onPress={() => navigation.navigate('Paywall')}
        />
        {billing && (
          <ListRow
            icon={RotateCcw}
            title="Restore purchase"
            aria-busy={isRunning}
            trailing={isRunning && <Spinner aria-hidden color="$primary" />}
            onPress={runAction}
          />
        )}
      </ListCard>
      <ErrorNotice error={error} />
    </Section>
  );
}
