import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext, HeaderShownContext } from '@react-navigation/elements';
import { use } from 'react';
import { KeyboardAvoidingView, RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';

import { Footer } from './Footer';
import { FormScrollView } from './FormScrollView';
import { SPACE } from '../theme/metrics';

const CONTENT_STYLE = { flexGrow: 1, gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.sm };

/**
 * Keeps children and footer clear of the system bars and the keyboard. Use it directly around a
 * virtualized list, and Screen everywhere else.
 */
export function ScreenFrame({ footer, children }) {
  const insets = useSafeAreaInsets();
  const hasHeader = use(HeaderShownContext);
  const headerHeight = use(HeaderHeightContext);
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <YStack
      flex={1}
      paddingTop={hasHeader ? 0 : insets.top}
      paddingBottom={hasTabBar ? 0 : insets.bottom}
      backgroundColor="$background"
    >
      <KeyboardAvoidingView
        style={{ flex: 1 }}
        behavior="padding"
        keyboardVerticalOffset={hasHeader ? headerHeight : 0}
      >
        {children}
        {/* A percentage excludes the keyboard, which the window includes. */}
        {footer && <Footer maxHeight="50%">{footer}</Footer>}
      </KeyboardAvoidingView>
    </YStack>
  );
}

/** A scrolling screen. refresh is { refreshing, onRefresh }, as useSyncRefresh returns. */
export function Screen({ footer, refresh, children }) {
  return (
    <ScreenFrame footer={footer}>
      <FormScrollView
        contentContainerStyle={CONTENT_STYLE}
        refreshControl={refresh && <RefreshControl {...refresh} />}
      >
        {children}
      </FormScrollView>
    </ScreenFrame>
  );
}
