import { Check } from '@tamagui/lucide-icons/icons/Check';
import { Circle } from 'tamagui';

export const CHECK_MARK_SIZE = 26;

/** The drawn state of a checkbox or radio button. The enclosing control carries the role. */
export function CheckMark({ isChecked, size = CHECK_MARK_SIZE }) {
  if (!isChecked) return <Circle size={size} borderWidth={2} borderColor="$muted" />;
  return (
    <Circle size={size} backgroundColor="$primary">
      <Check size={16} color="$onPrimary" />
    </Circle>
  );
}
