import { House } from '@tamagui/lucide-icons/icons/House';
import { StyleSheet } from 'react-native';
import { Line, Svg } from 'react-native-svg';
import { Circle, useTheme, YStack } from 'tamagui';

import { CheckMark } from '../../components/CheckMark';
import { Text } from '../../components/Text';

const RAIL_WIDTH = 40;
const MARKER_SIZE = 32;

/** A step's marker, with its halves of the lines to the previous and the next step. */
export function TimelineRail({ step, previousStep, isLast }) {
  return (
    <YStack aria-hidden width={RAIL_WIDTH} marginLeft={-4} alignItems="center">
      <Connector fromStep={previousStep} />
      <Marker step={step} isGoal={isLast && !step.dependant} />
      <Connector fromStep={isLast ? undefined : step} />
    </YStack>
  );
}

function Connector({ fromStep }) {
  const theme = useTheme();
  const stroke =
    fromStep?.status === 'done'
      ? { stroke: theme.accent.val }
      : { stroke: theme.muted.val, strokeOpacity: 0.5, strokeDasharray: [4, 4] };
  return (
    <YStack position="relative" flex={1} width={RAIL_WIDTH}>
      {fromStep && (
        <Svg width={RAIL_WIDTH} height="100%" style={StyleSheet.absoluteFill}>
          <Line x1="50%" x2="50%" y1={0} y2="100%" strokeWidth={2} {...stroke} />
        </Svg>
      )}
    </YStack>
  );
}

function Marker({ step, isGoal }) {
  if (step.status === 'done') return <CheckMark isChecked size={MARKER_SIZE} />;

  const isCurrent = step.status === 'current';
  const color = isCurrent ? '$primary' : '$muted';
  return (
    <Circle size={isCurrent ? RAIL_WIDTH : MARKER_SIZE} backgroundColor="$accentHalo">
      <Circle
        size={MARKER_SIZE}
        borderWidth={2}
        borderColor={isCurrent ? color : '$border'}
        backgroundColor="$surface"
      >
        {isGoal ? (
          <House size={16} color={color} />
        ) : (
          <Text variant="label" color={color} maxFontSizeMultiplier={1.2}>
            {step.number}
          </Text>
        )}
      </Circle>
    </Circle>
  );
}
