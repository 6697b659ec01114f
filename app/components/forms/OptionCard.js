import { XStack, YStack } from 'tamagui';

import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { CheckMark } from '../CheckMark';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** One choice of a ChoiceField. A leading element moves the check mark to the end. */
export function OptionCard({
  title,
  description,
  leading,
  badge,
  trailing,
  isSelected,
  disabled,
  onPress,
}) {
  const isTextLarge = useIsTextLarge();
  const restingBackground = disabled ? 'transparent' : '$surface';
  return (
    <Touchable role="radio" aria-checked={isSelected} disabled={disabled} onPress={onPress}>
      <XStack
        minHeight="$control"
        paddingHorizontal={isSelected ? 15 : 16}
        paddingVertical={isSelected ? 11 : 12}
        gap="$md"
        alignItems="center"
        borderRadius="$card"
        borderWidth={isSelected ? 2 : 1}
        borderColor={isSelected ? '$primary' : '$border'}
        backgroundColor={isSelected ? '$primarySoft' : restingBackground}
      >
        {leading ?? <CheckMark isChecked={isSelected} />}
        <YStack flex={1} gap={2}>
          <XStack
            flexWrap="wrap"
            columnGap="$sm"
            rowGap={2}
            alignItems="center"
            justifyContent={trailing ? 'flex-start' : 'space-between'}
          >
            <Text variant="strong" color={disabled ? '$muted' : '$text'} flexShrink={1}>
              {title}
            </Text>
            {badge}
          </XStack>
          {description ? <Text variant="caption">{description}</Text> : null}
          {isTextLarge && trailing}
        </YStack>
        {!isTextLarge && trailing}
        {leading && isSelected && <CheckMark isChecked />}
      </XStack>
    </Touchable>
  );
}
