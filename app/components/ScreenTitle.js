import { XStack, YStack } from 'tamagui';

import { Heading, Text } from './Text';
import { useIsTextLarge } from '../hooks/useIsTextLarge';

// 56 points, about the size of an iOS title at the largest accessibility setting.
const MAX_TITLE_SCALE = 2;

/** The large title of a tab or a question. children are IconButtons shown at its end. */
export function ScreenTitle({ title, subtitle, children }) {
  const isTextLarge = useIsTextLarge();
  return (
    <YStack gap="$xs" marginBottom={subtitle ? '$xs' : 0}>
      <XStack
        minHeight="$touch"
        flexWrap={isTextLarge ? 'wrap' : 'nowrap'}
        gap="$sm"
        alignItems="center"
        justifyContent="flex-end"
      >
        <Heading
          variant="title"
          flexGrow={1}
          flexShrink={1}
          paddingVertical="$xs"
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {title}
        </Heading>
        {children && <XStack gap="$sm">{children}</XStack>}
      </XStack>
      {subtitle ? <Text color="$muted">{subtitle}</Text> : null}
    </YStack>
  );
}
