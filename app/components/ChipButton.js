import { Chip } from './Chip';
import { Touchable } from './Touchable';
import { SIZE } from '../theme/metrics';

const TARGET_STYLE = {
  minWidth: SIZE.touch,
  maxWidth: '100%',
  minHeight: SIZE.touch,
  justifyContent: 'center',
};

/** A Chip inside a full-size touch target. */
export function ChipButton({ 'aria-label': ariaLabel, onPress, ...chipProps }) {
  return (
    <Touchable aria-label={ariaLabel} style={TARGET_STYLE} onPress={onPress}>
      <Chip {...chipProps} />
    </Touchable>
  );
}
