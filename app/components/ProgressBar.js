import { Bar } from 'react-native-progress';
import { useTheme } from 'tamagui';

import { TONES } from '../theme/colors';

export function ProgressBar({ percent, label, tone = 'primary' }) {
  const theme = useTheme();
  return (
    <Bar
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.min(100, Math.round(percent))}
      progress={percent / 100}
      animated={false}
      width={null}
      height={8}
      borderWidth={0}
      color={theme[TONES[tone].fill].val}
      unfilledColor={tone === 'hero' ? theme.heroOverlay.val : theme.border.val}
    />
  );
}
