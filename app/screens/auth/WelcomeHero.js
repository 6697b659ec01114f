import { FileCheck } from '@tamagui/lucide-icons/icons/FileCheck';
import { House } from '@tamagui/lucide-icons/icons/House';
import { MapPin } from '@tamagui/lucide-icons/icons/MapPin';
import { PlaneLanding } from '@tamagui/lucide-icons/icons/PlaneLanding';
import { Route } from '@tamagui/lucide-icons/icons/Route';
import { Path, Svg } from 'react-native-svg';
import { Circle, useTheme, XStack, YStack } from 'tamagui';

import { HeroCard } from '../../components/HeroCard';
import { Text } from '../../components/Text';
import { SIZE } from '../../theme/metrics';

const WIDTH = 320;
const HEIGHT = 168;
const MILESTONES = [
  { icon: PlaneLanding, x: 24, y: 140, fill: '$onHero' },
  { icon: FileCheck, x: 130, y: 140, fill: '$onHero' },
  { icon: MapPin, x: 160, y: 80, fill: '$heroAccent' },
  { icon: House, x: 290, y: 28, fill: '$onHero' },
];

export function WelcomeHero() {
  const theme = useTheme();
  return (
    <HeroCard>
      <XStack gap="$sm" alignItems="center">
        <Route size={26} color="$onHero" />
        <Text variant="heading" color="$onHero">
          Stayward
        </Text>
      </XStack>
      <YStack
        aria-hidden
        position="relative"
        width="100%"
        maxWidth={WIDTH}
        aspectRatio={WIDTH / HEIGHT}
        alignSelf="center"
      >
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          fill="none"
          strokeLinecap="round"
        >
          <Path
            d="M24 140H200a30 30 0 0 0 0-60H160"
            stroke={theme.heroAccent.val}
            strokeWidth={5}
          />
          <Path
            d="M160 80H120a26 26 0 0 1 0-52H290"
            stroke={theme.onHero.val}
            strokeOpacity={0.45}
            strokeWidth={3}
            strokeDasharray={[2, 9]}
          />
        </Svg>
        {MILESTONES.map(({ icon: Icon, x, y, fill }) => (
          <Circle
            key={x}
            position="absolute"
            left={`${(x / WIDTH) * 100}%`}
            top={`${(y / HEIGHT) * 100}%`}
            margin={-SIZE.touch / 2}
            size="$touch"
            backgroundColor={fill}
          >
            <Icon size={22} color="$heroInk" />
          </Circle>
        ))}
      </YStack>
    </HeroCard>
  );
}
