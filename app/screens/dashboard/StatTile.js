import { XStack } from 'tamagui';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useColumnStyle } from '../../hooks/useColumnStyle';

const COLUMN_WIDTH = 120;

/** Half of a row, or a whole row at large text sizes. */
export function StatTile({ label, value, unit, minWidth, onPress, children }) {
  const columnStyle = useColumnStyle(COLUMN_WIDTH);
  return (
    <Touchable style={{ ...columnStyle, minWidth }} onPress={onPress}>
      <Card flexGrow={1} gap={6}>
        <Text variant="label">{label}</Text>
        <XStack flexWrap="wrap" columnGap={6} alignItems="baseline">
          <Text variant="title">{value}</Text>
          <Text variant="caption">{unit}</Text>
        </XStack>
        {children}
      </Card>
    </Touchable>
  );
}
