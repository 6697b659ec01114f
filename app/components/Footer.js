import { ScrollView, useWindowDimensions } from 'react-native';
import { YStack } from 'tamagui';

/** The buttons fixed below a screen or a sheet. It scrolls if its text needs over half the window. */
export function Footer(props) {
  const { height } = useWindowDimensions();
  return (
    <ScrollView
      style={{ flexGrow: 0, flexShrink: 0, maxHeight: height / 2 }}
      alwaysBounceVertical={false}
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
    >
      <YStack paddingHorizontal="$lg" paddingTop="$sm" paddingBottom="$md" gap="$sm" {...props} />
    </ScrollView>
  );
}
