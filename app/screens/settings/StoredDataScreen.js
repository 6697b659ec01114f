import { Server } from '@tamagui/lucide-icons/icons/Server';
import { Share2 } from '@tamagui/lucide-icons/icons/Share2';
import { Smartphone } from '@tamagui/lucide-icons/icons/Smartphone';
import { Sparkles } from '@tamagui/lucide-icons/icons/Sparkles';
import { Trash2 } from '@tamagui/lucide-icons/icons/Trash2';
import { XStack } from 'tamagui';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { Heading, Text } from '../../components/Text';

const SECTIONS = [
  {
    icon: Smartphone,
    title: 'On this phone',
    points: [
      'An encrypted copy of what you enter, from your route and trips to your CV drafts, so that Stayward works offline.',
      'Documents that you add or open are kept where only Stayward can read them.',
      'None of it goes into iCloud or Google backups.',
      'Signing out removes it all, and your notifications.',
    ],
  },
  {
    icon: Server,
    title: 'On Stayward’s server',
    points: [
      'Your e-mail address, your plan, and everything that you enter or attach, so that it reaches your other phones.',
      'Documents and passport numbers are encrypted there with a key that we hold for your account.',
      'We keep the text of a CV that you analyse, but not its file.',
      'We send nothing to the Home Office.',
    ],
  },
  {
    icon: Sparkles,
    title: 'With other services',
    points: [
      'The text of your CV and of the job may go to an AI service, only when you ask for an analysis or a tailored CV.',
      'Sign-in codes and e-mail reminders pass through a mail service.',
      'Your app store takes payments, so we never see your card.',
    ],
  },
  {
    icon: Share2,
    title: 'Files that you share',
    points: [
      'A backup is made on this phone and encrypted with your password, which we do not have and cannot reset.',
      'Documents, PDFs, trip lists and calendar files are not encrypted once you share them, so take care where you send them.',
    ],
  },
  {
    icon: Trash2,
    title: 'If you delete your account',
    points: [
      'Your records are removed at once.',
      'Your documents become unreadable at once, and are erased within 30 days.',
      'Another phone erases its copy if it is signed in and connects within 30 days. If not, remove Stayward from it.',
      'Files that you saved or shared stay where you put them.',
    ],
  },
];

export function StoredDataScreen() {
  return (
    <Screen>
      {SECTIONS.map(({ icon, title, points }) => (
        <Card key={title}>
          <XStack gap="$md" alignItems="center">
            <IconTile icon={icon} tone="info" />
            <Heading variant="strong" flex={1}>
              {title}
            </Heading>
          </XStack>
          {points.map((point) => (
            <XStack key={point} gap="$sm">
              <Text aria-hidden color="$muted">
                •
              </Text>
              <Text flex={1}>{point}</Text>
            </XStack>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
