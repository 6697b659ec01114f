import { styled, XStack, YStack } from 'tamagui';

import { Text } from '../../components/Text';
import { useColumnStyle } from '../../hooks/useColumnStyle';

const MIN_CELL_WIDTH = 120;

export const DetailGrid = styled(XStack, { flexWrap: 'wrap', gap: '$sm' });

/** Half of a DetailGrid's row, or a whole row at large text sizes. */
export function DetailCell({ label, value, children }) {
  const columnStyle = useColumnStyle(MIN_CELL_WIDTH);
  return (
    <YStack gap={2} {...columnStyle}>
      <Text variant="caption">{label}</Text>
      {value ? <Text variant="strong">{value}</Text> : null}
      {children}
    </YStack>
  );
}
