import { XStack } from 'tamagui';

import { InlineIcon } from './InlineIcon';
import { Text } from './Text';
import { TONES } from '../theme/colors';

export function Chip({ label, icon, tone = 'primary', ...props }) {
  const { color, background } = TONES[tone];
  return (
    <XStack
      maxWidth="100%"
      paddingHorizontal={10}
      paddingVertical={3}
      gap="$xs"
      alignItems="center"
      borderRadius="$field"
      backgroundColor={background}
      {...props}
    >
      {icon && <InlineIcon icon={icon} size={14} color={color} />}
      <Text variant="chip" color={color} flexShrink={1}>
        {label}
      </Text>
    </XStack>
  );
}
