import { PremiumHero } from './PremiumHero';
import { PurchaseFlow } from './PurchaseFlow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAdapters } from '../../hooks/useAdapters';

export function PaywallScreen() {
  const { billing } = useAdapters();
  if (billing) return <PurchaseFlow />;
  return (
    <Screen>
      <PremiumHero />
      <Notice
        title="Purchases are unavailable"
        text="You cannot buy Premium in this version of Stayward. Your expiry date and your last day to apply are always free."
      />
    </Screen>
  );
}
