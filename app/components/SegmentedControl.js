import { XStack, YStack } from 'tamagui';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** @param {{ options: { value: string, label: string }[], value: string, onChange: Function }} props */
export function SegmentedControl({ options, value, onChange }) {
  return (
    <XStack
      role="tablist"
      flexWrap="wrap"
      paddingHorizontal={3}
      borderRadius="$field"
      backgroundColor="$track"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            style={{ flexGrow: 1, flexShrink: 1, paddingVertical: 3 }}
            onPress={() => onChange(option.value)}
          >
            <YStack
              minHeight={38}
              padding="$xs"
              justifyContent="center"
              borderRadius={9}
              backgroundColor={isSelected ? '$thumb' : 'transparent'}
            >
              <Text variant="label" color={isSelected ? '$text' : '$muted'} textAlign="center">
                {option.label}
              </Text>
            </YStack>
          </Touchable>
        );
      })}
    </XStack>
  );
}
