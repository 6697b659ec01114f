import { useState } from 'react';
import { useSelector } from 'react-redux';

import { CurrentPlanNotice } from './CurrentPlanNotice';
import { PremiumHero } from './PremiumHero';
import { PurchaseFlow } from './PurchaseFlow';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAdapters } from '../../hooks/useAdapters';
import { useAutoClose } from '../../hooks/useAutoClose';
import { selectProfile } from '../../store/session/slice';

export function PaywallScreen({ navigation }) {
  const { billing } = useAdapters();
  const hasLifetimePlan = useSelector((state) => selectProfile(state)?.premiumTier === 'lifetime');
  const [isPurchased, setIsPurchased] = useState(false);
  useAutoClose(isPurchased);

  if (billing && !hasLifetimePlan) return <PurchaseFlow onPurchased={() => setIsPurchased(true)} />;
  return (
    <Screen footer={<Button label="Go back" onPress={() => navigation.goBack()} />}>
      <PremiumHero />
      <CurrentPlanNotice />
      {!hasLifetimePlan && (
        <Notice
          title="Purchases are unavailable"
          text="You cannot buy Premium in this version of Stayward. Your expiry date and your last day to apply are always free."
        />
      )}
    </Screen>
  );
}
