import { Wallet } from '@tamagui/lucide-icons/icons/Wallet';
import { useSelector } from 'react-redux';
import { YStack } from 'tamagui';

import { CostsHero } from './CostsHero';
import { NextVisaCard } from './NextVisaCard';
import { PaymentCard } from './PaymentCard';
import { Screen } from '../../components/Screen';
import { SourceLink } from '../../components/SourceLink';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/Text';
import { selectCosts } from '../../store/route/costSelectors';

const SOURCE_LABELS = { application: 'GOV.UK fees', year: 'GOV.UK health surcharge' };

export function CostsScreen({ plan }) {
  const costs = useSelector(selectCosts);
  if (costs.payments.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon={Wallet}
          title="Nothing left to pay"
          text="Every fee on your roadmap is ticked, or was paid with the application that you submitted."
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <CostsHero costs={costs} application={plan.application} />
      {costs.adjustableStep && (
        <NextVisaCard
          visaMonths={costs.adjustableStep.visaMonths}
          isHealthAndCare={plan.application.isHealthAndCare}
        />
      )}
      {costs.payments.map((payment) => (
        <PaymentCard key={payment.key} payment={payment} today={plan.today} />
      ))}
      <Text variant="caption" textAlign="center">
        Fees can change before you apply. English tests, translations, priority services and legal
        advice cost extra. Tick a fee in its checklist once you have paid it.
      </Text>
      <YStack>
        {costs.sources.map((fee) => (
          <SourceLink key={fee.sourceUrl} source={fee} label={SOURCE_LABELS[fee.unit]} />
        ))}
      </YStack>
    </Screen>
  );
}
