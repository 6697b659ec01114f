import { Check } from '@tamagui/lucide-icons/icons/Check';
import { XStack } from 'tamagui';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../domain/format';
import { TONES } from '../../theme/colors';

const CELL_STYLE = { flexGrow: 1, flexBasis: 100 };

export function LeadTimeOption({ dayCount, isChecked, onPress }) {
  const { color, background } = TONES[isChecked ? 'primary' : 'neutral'];
  return (
    <Touchable role="checkbox" aria-checked={isChecked} style={CELL_STYLE} onPress={onPress}>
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
