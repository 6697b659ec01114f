import { ChevronRight } from '@tamagui/lucide-icons/icons/ChevronRight';
import { XStack, YStack } from 'tamagui';

import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row of a ListCard. With onPress and no trailing element, it ends in a chevron. */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  onPress,
  children,
  ...props
}) {
  const row = (
    <XStack minHeight="$control" paddingVertical="$md" gap="$md" alignItems="center">
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <YStack flex={1} gap={2}>
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {children}
      </YStack>
      {trailing ?? (onPress && <ChevronRight size={20} color="$muted" />)}
    </XStack>
  );
  return onPress ? (
    <Touchable onPress={onPress} {...props}>
      {row}
    </Touchable>
  ) : (
    row
  );
}
