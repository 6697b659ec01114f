import { Circle } from 'tamagui';

import { Touchable } from './Touchable';
import { TONES } from '../theme/colors';

export function IconButton({ icon: Icon, label, tone = 'primary', isFilled = false, ...props }) {
  const { color, background } = TONES[tone];
  return (
    <Touchable aria-label={label} {...props}>
      <Circle size="$touch" backgroundColor={isFilled ? background : 'transparent'}>
        <Icon size={22} color={color} />
      </Circle>
    </Touchable>
  );
}
