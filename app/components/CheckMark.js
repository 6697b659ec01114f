import { Check } from '@tamagui/lucide-icons/icons/Check';
import { Circle } from 'tamagui';

/** The drawn state of a checkbox or radio button. The enclosing control carries the role. */
export function CheckMark({ isChecked, size = 26 }) {
  if (!isChecked) return <Circle size={size} borderWidth={2} borderColor="$muted" />;
  return (
    <Circle size={size} backgroundColor="$primary">
      <Check size={16} color="$onPrimary" />
    </Circle>
  );
}
