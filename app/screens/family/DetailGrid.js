import { useWindowDimensions } from 'react-native';
import { styled, XStack, YStack } from 'tamagui';

import { Text } from '../../components/Text';

const MIN_CELL_WIDTH = 120;

export const DetailGrid = styled(XStack, { flexWrap: 'wrap', rowGap: '$sm' });

/** Half of a DetailGrid's row, or a whole row at large text sizes. */
export function DetailCell({ label, value, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <YStack flexGrow={1} flexShrink={1} flexBasis={MIN_CELL_WIDTH * fontScale} gap={2}>
      <Text variant="caption">{label}</Text>
      {value ? <Text variant="strong">{value}</Text> : null}
      {children}
    </YStack>
  );
}
