import { useSelector } from 'react-redux';
import { YStack } from 'tamagui';

import { Card } from '../../components/Card';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { describeReadiness, describeStepTiming } from '../../domain/explanation/summaries';
import { selectToday } from '../../store/device/slice';
import { selectRoadmap } from '../../store/route/selectors';

export function StepSummaryCard({ step }) {
  const today = useSelector(selectToday);
  const { readiness, retiredSteps } = useSelector(selectRoadmap);
  return (
    <Card flexDirection="row" gap="$lg" alignItems="center">
      <ProgressRing percent={step.readiness.percent} />
      <YStack flex={1} gap={2}>
        <Text variant="heading">{describeReadiness(step.readiness)}</Text>
        <Text variant="caption">
          {retiredSteps.includes(step)
            ? 'No longer on your route'
            : describeStepTiming(step, today)}
        </Text>
        <Text variant="caption">Whole route: {readiness.percent}% ready</Text>
      </YStack>
    </Card>
  );
}
