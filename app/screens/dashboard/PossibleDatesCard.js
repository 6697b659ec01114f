import { useNavigation } from '@react-navigation/native';
import { ChevronRight } from '@tamagui/lucide-icons/icons/ChevronRight';
import { XStack, YStack } from 'tamagui';

import { Assumptions } from '../../components/Assumptions';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { describeApplicationWindow, describeCondition } from '../../domain/explanation/summaries';
import { formatDate } from '../../domain/format';
import { useColumnStyle } from '../../hooks/useColumnStyle';

const MIN_COLUMN_WIDTH = 140;

/** Shows each possible date with its condition while the user has not chosen a pathway. */
export function PossibleDatesCard({ plan }) {
  const navigation = useNavigation();
  const columnStyle = useColumnStyle(MIN_COLUMN_WIDTH);
  return (
    <Card gap="$md">
      <Touchable onPress={() => navigation.navigate('Eligibility')}>
        <YStack gap="$sm">
          <XStack alignItems="center">
            <Text variant="label" flex={1}>
              Earliest eligibility for settlement
            </Text>
            <ChevronRight size={20} color="$muted" />
          </XStack>
          <XStack flexWrap="wrap" gap="$md">
            {plan.nextStage.outcomes.map((outcome) => (
              <YStack key={outcome.eligibilityDate} gap={2} {...columnStyle}>
                <Text variant="heading">{formatDate(outcome.eligibilityDate)}</Text>
                <Text variant="label">{describeCondition(outcome)}</Text>
                <Text variant="caption">{describeApplicationWindow(outcome)}</Text>
              </YStack>
            ))}
          </XStack>
          <Assumptions plan={plan} />
        </YStack>
      </Touchable>
      <Button
        variant="soft"
        label="Find out which is yours"
        onPress={() => navigation.navigate('Pathway')}
      />
    </Card>
  );
}
