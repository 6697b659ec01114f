import { ChevronRight } from '@tamagui/lucide-icons/icons/ChevronRight';
import { Flag } from '@tamagui/lucide-icons/icons/Flag';
import { Lock } from '@tamagui/lucide-icons/icons/Lock';
import { XStack, YStack } from 'tamagui';

import { TimelineRail } from './TimelineRail';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { describeReadiness, describeStepTiming } from '../../domain/explanation/summaries';
import { useOpenStep } from '../../hooks/useOpenStep';

export function TimelineStep({ step, previousStep, isLast, today }) {
  const openStep = useOpenStep();
  const isCurrent = step.status === 'current';
  const subtitle = getSubtitle(step, today);
  const progressLabel = isCurrent ? `. Next step, ${describeReadiness(step.readiness)}` : '';
  const TrailingIcon = step.isLocked ? Lock : ChevronRight;

  return (
    <XStack gap="$sm">
      <TimelineRail step={step} previousStep={previousStep} isLast={isLast} />
      <Touchable
        aria-label={`Step ${step.number}: ${step.title}. ${subtitle}${progressLabel}`}
        style={{ flex: 1, paddingVertical: 6 }}
        onPress={() => openStep(step)}
      >
        <Card
          paddingVertical={10}
          paddingHorizontal="$md"
          borderWidth={2}
          borderColor={isCurrent ? '$primary' : '$surface'}
        >
          <XStack gap="$sm" alignItems="center">
            <YStack flex={1} gap={2}>
              <Text variant="strong" color={step.isLocked ? '$muted' : '$text'}>
                {step.title}
              </Text>
              <Text variant="caption">{subtitle}</Text>
            </YStack>
            <TrailingIcon size={20} color="$muted" />
          </XStack>
          {isCurrent && (
            <>
              <ProgressBar label="Step progress" percent={step.readiness.percent} />
              <XStack flexWrap="wrap" gap="$xs" alignItems="center" justifyContent="space-between">
                <Chip icon={Flag} label="Next step" />
                <Text variant="caption">{describeReadiness(step.readiness)}</Text>
              </XStack>
            </>
          )}
        </Card>
      </Touchable>
    </XStack>
  );
}

function getSubtitle(step, today) {
  if (step.status === 'done') return describeReadiness(step.readiness);
  // The date of an application is never hidden, because missing it can cost the user their status.
  if (step.isLocked && step.kind === 'preparation') return 'Unlock with Premium';
  return describeStepTiming(step, today);
}
