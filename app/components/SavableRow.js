import { XStack, YStack } from 'tamagui';

import { IconTile } from './IconTile';
import { SaveButton } from './SaveButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { SIZE, SPACE } from '../theme/metrics';

// The tile is outside the button, so that its initials are no part of the button's text.
const TILE_HIT_SLOP = { left: SIZE.tile + SPACE.md };

/** The title and summary of a saved_item record, beside its SaveButton. */
export function SavableRow({ item, icon, initials, role, onPress, ...props }) {
  const isTextLarge = useIsTextLarge();
  const content = (
    <YStack flex={1} minHeight="$touch" gap={2} justifyContent="center">
      <Text variant="strong">{item.title}</Text>
      <Text variant="caption">{item.summary}</Text>
    </YStack>
  );
  return (
    <XStack alignItems="center" {...props}>
      {!isTextLarge && <IconTile icon={icon} text={initials} tone="info" marginRight="$md" />}
      {onPress ? (
        <Touchable
          role={role}
          aria-label={`${item.title}, ${item.summary}`}
          hitSlop={TILE_HIT_SLOP}
          style={{ flex: 1, flexDirection: 'row' }}
          onPress={onPress}
        >
          {content}
        </Touchable>
      ) : (
        content
      )}
      <SaveButton item={item} />
    </XStack>
  );
}
