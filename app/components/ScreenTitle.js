import { XStack, YStack } from 'tamagui';

import { Heading, Text } from './Text';

/** The large title of a tab or a question. children are IconButtons shown at its end. */
export function ScreenTitle({ title, subtitle, children }) {
  return (
    <YStack gap="$xs" marginBottom={subtitle ? '$xs' : 0}>
      <XStack minHeight="$touch" gap="$sm" alignItems="center">
        <Heading variant="title" flex={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Heading>
        {children}
      </XStack>
      {subtitle ? <Text color="$muted">{subtitle}</Text> : null}
    </YStack>
  );
}
