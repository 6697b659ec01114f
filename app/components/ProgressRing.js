import { Circle, Svg } from 'react-native-svg';
import { Square, useTheme } from 'tamagui';

import { Text } from './Text';

const DIAMETER = 80;
const STROKE_WIDTH = 9;
const CENTER = DIAMETER / 2;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - STROKE_WIDTH / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function ProgressRing({ percent }) {
  const theme = useTheme();
  return (
    <Square size={DIAMETER} position="relative">
      <Svg aria-hidden width={DIAMETER} height={DIAMETER}>
        <Circle {...RING} stroke={theme.sunken.val} />
        {percent > 0 && (
          <Circle
            {...RING}
            stroke={theme.accent.val}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <Text position="absolute" variant="heading" maxFontSizeMultiplier={1.1}>
        {percent}%
      </Text>
    </Square>
  );
}
