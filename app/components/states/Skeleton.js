import { styled, XStack, YStack } from 'tamagui';

import { Card } from '../Card';

const Placeholder = styled(YStack, { borderRadius: '$field', backgroundColor: '$sunken' });

/** The outline of cards that are still loading. */
export function Skeleton({ cardCount = 3, hasHero = false }) {
  return (
    <YStack accessible role="progressbar" aria-label="Loading" gap="$md">
      {hasHero && <Placeholder height={172} borderRadius="$hero" backgroundColor="$border" />}
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <XStack gap="$md" alignItems="center">
            <Placeholder width="$tile" height="$tile" />
            <YStack flex={1} gap="$sm">
              <Placeholder width="70%" height={14} />
              <Placeholder width="45%" height={12} />
            </YStack>
          </XStack>
        </Card>
      ))}
    </YStack>
  );
}
