import { YStack } from 'tamagui';

import { Card, Divider } from '../../components/Card';
import { Heading, Text } from '../../components/Text';
import { describeCharge, describePaymentDate } from '../../domain/costs/descriptions';
import { formatPence } from '../../domain/format';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';

export function PaymentCard({ payment, today }) {
  const isTextLarge = useIsTextLarge();
  return (
    <Card gap={isTextLarge ? '$xl' : '$md'}>
      <AmountRow amountPence={payment.totalPence} amountVariant="heading">
        <Heading variant="strong">{payment.step.title}</Heading>
        <Text variant="caption">{describePaymentDate(payment, today)}</Text>
      </AmountRow>
      <Divider />
      {payment.charges.map((charge) => (
        <AmountRow key={charge.id} amountPence={charge.amountPence} amountVariant="label">
          <Text variant="caption" color="$text">
            {charge.fee.title}
          </Text>
          <Text variant="caption">{describeCharge(charge)}</Text>
        </AmountRow>
      ))}
    </Card>
  );
}

function AmountRow({ amountPence, amountVariant, children }) {
  const isTextLarge = useIsTextLarge();
  return (
    <YStack
      flexDirection={isTextLarge ? 'column' : 'row'}
      columnGap="$md"
      justifyContent="space-between"
    >
      <YStack flexShrink={1} gap={2}>
        {children}
      </YStack>
      <Text variant={amountVariant} color="$text" flexShrink={0}>
        {formatPence(amountPence)}
      </Text>
    </YStack>
  );
}
