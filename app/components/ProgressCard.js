import { YStack } from 'tamagui';

import { Card } from './Card';
import { ProgressRing } from './ProgressRing';
import { Heading } from './Text';
import { useColumnStyle } from '../hooks/useColumnStyle';

const MIN_TEXT_WIDTH = 140;

/** A ProgressRing beside its title and captions, or above them at large text sizes. */
export function ProgressCard({ percent, title, children }) {
  const columnStyle = useColumnStyle(MIN_TEXT_WIDTH);
  return (
    <Card flexDirection="row" flexWrap="wrap" gap="$lg" alignItems="center">
      <ProgressRing percent={percent} />
      <YStack gap={2} {...columnStyle}>
        <Heading>{title}</Heading>
        {children}
      </YStack>
    </Card>
  );
}
