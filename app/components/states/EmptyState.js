import { Circle, YStack } from 'tamagui';

import { TONES } from '../../theme/colors';
import { Heading, Text } from '../Text';

/** Fills a screen that has nothing to list. children are the Buttons that change that. */
export function EmptyState({ icon: Icon, tone = 'primary', title, text, children }) {
  const { color, background } = TONES[tone];
  return (
    <YStack flexGrow={1} padding="$lg" gap="$md" justifyContent="center">
      <Circle size={120} alignSelf="center" marginBottom="$xs" backgroundColor={background}>
        <Icon size={48} color={color} />
      </Circle>
      <Heading textAlign="center">{title}</Heading>
      <Text color="$muted" textAlign="center" marginBottom="$sm">
        {text}
      </Text>
      {children}
    </YStack>
  );
}
