import { ScrollView, useWindowDimensions } from 'react-native';
import { YStack } from 'tamagui';

/** The buttons fixed below a screen or a sheet. It scrolls past maxHeight, or half the window. */
export function Footer({ maxHeight, ...props }) {
  const { height } = useWindowDimensions();
  return (
    <ScrollView
      style={{ flexGrow: 0, flexShrink: 0, maxHeight: maxHeight ?? height / 2 }}
      alwaysBounceVertical={false}
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
    >
      <YStack paddingHorizontal="$lg" paddingTop="$sm" paddingBottom="$md" gap="$sm" {...props} />
    </ScrollView>
  );
}
