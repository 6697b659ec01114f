import { X } from '@tamagui/lucide-icons/icons/X';
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XStack, YStack } from 'tamagui';

import { IconButton } from './IconButton';
import { Heading } from './Text';
import { SPACE } from '../theme/metrics';

const CONTENT_STYLE = { gap: SPACE.md, paddingHorizontal: SPACE.lg };

/** A modal panel, shown for as long as it is mounted. */
export function BottomSheet({ title, footer, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView style={{ flex: 1 }} behavior="padding">
        <YStack flex={1} backgroundColor="$scrim">
          <YStack flexGrow={1} minHeight={insets.top + SPACE.xl} onPress={onClose} />
          <YStack
            flexShrink={1}
            paddingBottom={insets.bottom + SPACE.md}
            borderTopLeftRadius="$hero"
            borderTopRightRadius="$hero"
            backgroundColor="$surface"
          >
            <XStack
              paddingLeft="$lg"
              paddingRight="$xs"
              paddingTop="$md"
              paddingBottom="$xs"
              alignItems="center"
            >
              <Heading flex={1}>{title}</Heading>
              <IconButton icon={X} label="Close" tone="neutral" onPress={onClose} />
            </XStack>
            <ScrollView contentContainerStyle={CONTENT_STYLE} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
            {footer && (
              <YStack paddingHorizontal="$lg" paddingTop="$lg" gap="$sm">
                {footer}
              </YStack>
            )}
          </YStack>
        </YStack>
      </KeyboardAvoidingView>
    </Modal>
  );
}
