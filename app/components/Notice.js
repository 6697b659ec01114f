import { CircleAlert } from '@tamagui/lucide-icons/icons/CircleAlert';
import { CircleCheck } from '@tamagui/lucide-icons/icons/CircleCheck';
import { Info } from '@tamagui/lucide-icons/icons/Info';
import { TriangleAlert } from '@tamagui/lucide-icons/icons/TriangleAlert';
import { YStack } from 'tamagui';

import { InlineIcon } from './InlineIcon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { TONES } from '../theme/colors';

const DEFAULT_ICONS = {
  primary: CircleCheck,
  info: Info,
  warning: TriangleAlert,
  danger: CircleAlert,
};

/** A message in a tinted box. With actionLabel and onPress, the whole box is a button. */
export function Notice({
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  role,
  title,
  text,
  actionLabel,
  onPress,
  ...props
}) {
  const { color, background } = TONES[tone];
  const isTextLarge = useIsTextLarge();
  useAnnouncement(role === 'alert' && [title, text].filter(Boolean).join('\n'));

  const box = (
    <YStack
      role={onPress ? undefined : role}
      flexDirection={isTextLarge ? 'column' : 'row'}
      minHeight="$touch"
      padding="$md"
      columnGap={10}
      rowGap="$xs"
      borderRadius="$field"
      backgroundColor={background}
      {...props}
    >
      <InlineIcon icon={icon} size={20} color={color} />
      <YStack flexShrink={1} gap={2}>
        {title ? (
          <Text variant="label" color={color}>
            {title}
          </Text>
        ) : null}
        {text ? (
          <Text variant="caption" color={color}>
            {text}
          </Text>
        ) : null}
        {onPress && (
          <Text variant="label" color={color} textDecorationLine="underline">
            {actionLabel}
          </Text>
        )}
      </YStack>
    </YStack>
  );
  if (!onPress) return box;
  // A button takes no name from the text of an alert inside it.
  return (
    <YStack role={role}>
      <Touchable onPress={onPress}>{box}</Touchable>
    </YStack>
  );
}
