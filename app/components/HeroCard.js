import { LinearGradient } from 'expo-linear-gradient';
import { YStack } from 'tamagui';

import { HERO_GRADIENTS } from '../theme/colors';
import { RADIUS } from '../theme/metrics';

export function HeroCard({ tone = 'primary', ...props }) {
  return (
    <LinearGradient
      colors={HERO_GRADIENTS[tone]}
      start={[0, 0]}
      end={[1, 1]}
      style={{ borderRadius: RADIUS.hero }}
    >
      <YStack padding={20} gap="$sm" {...props} />
    </LinearGradient>
  );
}
