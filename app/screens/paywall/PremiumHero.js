import { useNavigation } from '@react-navigation/native';
import { BriefcaseBusiness } from '@tamagui/lucide-icons/icons/BriefcaseBusiness';
import { FileText } from '@tamagui/lucide-icons/icons/FileText';
import { LockKeyhole } from '@tamagui/lucide-icons/icons/LockKeyhole';
import { Plane } from '@tamagui/lucide-icons/icons/Plane';
import { Route } from '@tamagui/lucide-icons/icons/Route';
import { Users } from '@tamagui/lucide-icons/icons/Users';
import { X } from '@tamagui/lucide-icons/icons/X';
import { XStack } from 'tamagui';

import { HeroCard } from '../../components/HeroCard';
import { IconButton } from '../../components/IconButton';
import { Heading, Text } from '../../components/Text';

const BENEFITS = [
  { icon: Route, text: 'Your full roadmap' },
  { icon: Plane, text: 'Absence tracking and trip planner' },
  { icon: Users, text: 'Your family in one account' },
  { icon: FileText, text: 'PDF summary for your solicitor' },
  { icon: LockKeyhole, text: 'Encrypted backups' },
  { icon: BriefcaseBusiness, text: 'Sponsored jobs and CV Studio' },
];

export function PremiumHero() {
  const navigation = useNavigation();
  return (
    <HeroCard paddingTop="$md" gap="$md">
      <XStack marginRight={-12} alignItems="flex-start">
        <Heading flex={1} paddingTop={7} fontSize={24} lineHeight={30} color="$onHero">
          Stayward Premium
        </Heading>
        <IconButton icon={X} label="Close" tone="hero" onPress={() => navigation.goBack()} />
      </XStack>
      {BENEFITS.map(({ icon: Icon, text }) => (
        <XStack key={text} gap="$md" alignItems="center">
          <Icon size={20} color="$onHero" />
          <Text flex={1} color="$onHero">
            {text}
          </Text>
        </XStack>
      ))}
    </HeroCard>
  );
}
