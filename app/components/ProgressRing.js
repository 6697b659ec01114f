import { useWindowDimensions } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { Square, useTheme } from 'tamagui';

import { Text } from './Text';

const INNER_DIAMETER = 62;
const STROKE_WIDTH = 9;

export function ProgressRing({ percent }) {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const diameter = INNER_DIAMETER * fontScale + 2 * STROKE_WIDTH;
  const center = diameter / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = { cx: center, cy: center, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' };

  return (
    <Square size={diameter} position="relative">
      <Svg aria-hidden width={diameter} height={diameter}>
        <Circle {...ring} stroke={theme.sunken.val} />
        {percent > 0 && (
          <Circle
            {...ring}
            stroke={theme.accent.val}
            strokeLinecap="round"
            strokeDasharray={[(circumference * percent) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <Text position="absolute" variant="heading">
        {percent}%
      </Text>
    </Square>
  );
}
