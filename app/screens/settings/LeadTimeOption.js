import { Check } from '@tamagui/lucide-icons/icons/Check';
import { XStack } from 'tamagui';

import { InlineIcon } from '../../components/InlineIcon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../domain/format';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import { TONES } from '../../theme/colors';

const MIN_CELL_WIDTH = 100;

export function LeadTimeOption({ dayCount, isChecked, onPress }) {
  const { color, background } = TONES[isChecked ? 'primary' : 'neutral'];
  const cellStyle = useColumnStyle(MIN_CELL_WIDTH);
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
        {isChecked && <InlineIcon icon={Check} size={14} color={color} />}
        <Text variant="label" color={color} textAlign="center" flexShrink={1}>
          {formatCount(dayCount, 'day')}
        </Text>
      </XStack>
    </Touchable>
  );
}
