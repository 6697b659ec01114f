import { XStack, YStack } from 'tamagui';

import { Card, Divider } from '../../components/Card';
import { Heading, Text } from '../../components/Text';
import { describeCharge, describePaymentDate } from '../../domain/costs/descriptions';
import { formatPence } from '../../domain/format';

export function PaymentCard({ payment, today }) {
  return (
    <Card gap="$md">
      <XStack gap="$md">
        <YStack flex={1} gap={2}>
          <Heading variant="strong">{payment.step.title}</Heading>
          <Text variant="caption">{describePaymentDate(payment, today)}</Text>
        </YStack>
        <Text variant="heading" maxFontSizeMultiplier={1.5}>
          {formatPence(payment.totalPence)}
        </Text>
      </XStack>
      <Divider />
      {payment.charges.map((charge) => (
        <XStack key={charge.id} gap="$md">
          <YStack flex={1}>
            <Text variant="caption" color="$text">
              {charge.fee.title}
            </Text>
            <Text variant="caption">{describeCharge(charge)}</Text>
          </YStack>
          <Text variant="label" color="$text" maxFontSizeMultiplier={1.7}>
            {formatPence(charge.amountPence)}
          </Text>
        </XStack>
      ))}
    </Card>
  );
}
