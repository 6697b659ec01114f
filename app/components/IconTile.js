import { Square } from 'tamagui';

import { Text } from './Text';
import { TONES } from '../theme/colors';

/** Decoration at the start of a row: an icon, or a short text such as initials or a flag. */
export function IconTile({ icon: Icon, text, textVariant = 'strong', tone = 'primary', ...props }) {
  const { color, background } = TONES[tone];
  return (
    <Square aria-hidden size="$tile" borderRadius="$field" backgroundColor={background} {...props}>
      {Icon ? (
        <Icon size={20} color={color} />
      ) : (
        <Text variant={textVariant} color={color} maxFontSizeMultiplier={1.2}>
          {text}
        </Text>
      )}
    </Square>
  );
}
