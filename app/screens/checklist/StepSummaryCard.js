import { useSelector } from 'react-redux';

import { ProgressCard } from '../../components/ProgressCard';
import { Text } from '../../components/Text';
import { describeReadiness, describeStepTiming } from '../../domain/explanation/summaries';
import { selectToday } from '../../store/device/slice';
import { selectRoadmap } from '../../store/route/selectors';

export function StepSummaryCard({ step }) {
  const today = useSelector(selectToday);
  const { readiness, retiredSteps } = useSelector(selectRoadmap);
  return (
    <ProgressCard percent={step.readiness.percent} title={describeReadiness(step.readiness)}>
      <Text variant="caption">
        {retiredSteps.includes(step) ? 'No longer on your route' : describeStepTiming(step, today)}
      </Text>
      <Text variant="caption">Whole route: {readiness.percent}% ready</Text>
    </ProgressCard>
  );
}
