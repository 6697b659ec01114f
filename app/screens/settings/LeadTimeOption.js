import { Check } from '@tamagui/lucide-icons/icons/Check';
import { useWindowDimensions } from 'react-native';
import { XStack } from 'tamagui';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../domain/format';
import { TONES } from '../../theme/colors';

const MIN_CELL_WIDTH = 100;

export function LeadTimeOption({ dayCount, isChecked, onPress }) {
  const { color, background } = TONES[isChecked ? 'primary' : 'neutral'];
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_CELL_WIDTH * fontScale };
  return (
    <Touchable role="checkbox" aria-checked={isChecked} style={cellStyle} onPress={onPress}>
      <XStack
        minHeight="$touch"
        paddingHorizontal="$sm"
        gap="$xs"
        alignItems="center"
        justifyContent="center"
        borderRadius="$pill"
        borderWidth={1}
        borderColor={isChecked ? color : background}
        backgroundColor={background}
      >
        {isChecked && <Check size={14} color={color} />}
        <Text variant="label" color={color} textAlign="center" flexShrink={1}>
          {formatCount(dayCount, 'day')}
        </Text>
      </XStack>
    </Touchable>
  );
}
