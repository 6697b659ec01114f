import { XStack, YStack } from 'tamagui';

import { IconTile } from './IconTile';
import { SaveButton } from './SaveButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsTextLarge } from '../hooks/useIsTextLarge';

/** The title and summary of a saved_item record, beside its SaveButton. */
export function SavableRow({ item, icon, initials, role, onPress, ...props }) {
  const isTextLarge = useIsTextLarge();
  const content = (
    <XStack flex={1} minHeight="$touch" gap="$md" alignItems="center">
      {!isTextLarge && <IconTile icon={icon} text={initials} tone="info" />}
      <YStack flex={1} gap={2}>
        <Text variant="strong">{item.title}</Text>
        <Text variant="caption">{item.summary}</Text>
      </YStack>
    </XStack>
  );
  return (
    <XStack alignItems="center" {...props}>
      {onPress ? (
        <Touchable role={role} style={{ flex: 1, flexDirection: 'row' }} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        content
      )}
      <SaveButton item={item} />
    </XStack>
  );
}
