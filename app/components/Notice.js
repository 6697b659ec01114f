import { CircleAlert } from '@tamagui/lucide-icons/icons/CircleAlert';
import { CircleCheck } from '@tamagui/lucide-icons/icons/CircleCheck';
import { Info } from '@tamagui/lucide-icons/icons/Info';
import { TriangleAlert } from '@tamagui/lucide-icons/icons/TriangleAlert';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { Text } from './Text';
import { Touchable } from './Touchable';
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
  icon: Icon = DEFAULT_ICONS[tone],
  role,
  title,
  text,
  actionLabel,
  onPress,
  ...props
}) {
  const { color, background } = TONES[tone];
  const message = [title, text].filter(Boolean).join('\n');

  // VoiceOver and TalkBack do not announce a view because of its role.
  useEffect(() => {
    if (role === 'alert') AccessibilityInfo.announceForAccessibility(message);
  }, [message, role]);

  const box = (
    <XStack
      role={onPress ? undefined : role}
      minHeight="$touch"
      padding="$md"
      gap={10}
      borderRadius="$field"
      backgroundColor={background}
      {...props}
    >
      <Icon size={20} color={color} />
      <YStack flex={1} gap={2}>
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
    </XStack>
  );
  if (!onPress) return box;
  // A button takes no name from the text of an alert inside it.
  return (
    <YStack role={role}>
      <Touchable onPress={onPress}>{box}</Touchable>
    </YStack>
  );
}
