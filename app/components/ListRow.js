import { ChevronRight } from '@tamagui/lucide-icons/icons/ChevronRight';
import { XStack, YStack } from 'tamagui';

import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsTextLarge } from '../hooks/useIsTextLarge';

/**
 * A row of a ListCard. With onPress, it ends in trailing, actionLabel or else a chevron. value is a
 * short text that ends the title's line. Large text sizes give value and actionLabel their own
 * lines. They omit icon and tile, which are decoration, and keep leading.
 */
export function ListRow({
  icon,
  tone,
  tile = icon && <IconTile icon={icon} tone={tone} />,
  leading,
  title,
  value,
  subtitle,
  actionLabel,
  trailing,
  onPress,
  children,
  ...props
}) {
  const isTextLarge = useIsTextLarge();
  const actionText = actionLabel && (
    <Text variant="strong" color="$primary">
      {actionLabel}
    </Text>
  );
  const chevron = onPress && !actionLabel && <ChevronRight size={20} color="$muted" />;
  const row = (
    <XStack minHeight="$control" paddingVertical="$md" gap="$md" alignItems="center">
      {leading ?? (!isTextLarge && tile)}
      <YStack flex={1} gap={2}>
        <YStack
          flexDirection={isTextLarge ? 'column' : 'row'}
          columnGap="$md"
          justifyContent="space-between"
        >
          <Text variant="strong" flexShrink={1}>
            {title}
          </Text>
          {value ? (
            <Text variant="strong" flexShrink={0}>
              {value}
            </Text>
          ) : null}
        </YStack>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {children}
        {isTextLarge && actionText}
      </YStack>
      {!isTextLarge && actionText}
      {trailing ?? chevron}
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
