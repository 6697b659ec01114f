import { PremiumHero } from './PremiumHero';
import { PurchaseFlow } from './PurchaseFlow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAdapters } from '../../hooks/useAdapters';

export function PaywallScreen({ navigation }) {
  const { billing } = useAdapters();
  const closeScreen = () => navigation.goBack();
  if (billing) return <PurchaseFlow onClose={closeScreen} />;
  return (
    <Screen>
      <PremiumHero onClose={closeScreen} />
      <Notice
        title="Purchases are unavailable"
        text="You cannot buy Premium in this version of Stayward. Your expiry date and your last day to apply are always free."
      />
    </Screen>
  );
}
