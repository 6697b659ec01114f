import { NavigationContext } from '@react-navigation/native';
import { X } from '@tamagui/lucide-icons/icons/X';
import { use, useEffect, useLayoutEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XStack, YStack } from 'tamagui';

import { Footer } from './Footer';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Heading } from './Text';
import { SPACE } from '../theme/metrics';

const CONTENT_STYLE = { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md };

/** A modal panel, shown for as long as it is mounted. */
export function BottomSheet({ title, footer, onClose, children }) {
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);

  // A Modal would stay above a screen that a notification or the Paywall opens.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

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
          <Backdrop minHeight={insets.top + SPACE.xl} onPress={onClose} />
          <YStack
            flexShrink={1}
            paddingBottom={insets.bottom}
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
            <FormScrollView contentContainerStyle={CONTENT_STYLE}>{children}</FormScrollView>
            {footer && <Footer paddingTop="$xs">{footer}</Footer>}
          </YStack>
        </YStack>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Closes the keyboard of the screen behind, before a field in the sheet can take the focus. */
function Backdrop(props) {
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);
  return <YStack flexGrow={1} {...props} />;
}
