import { Circle, XStack } from 'tamagui';

import { ListRow } from '../ListRow';

/** A labelled switch, whose whole row is the touch target. */
export function SwitchField({ label, hint, value, disabled, onChange }) {
  const track = (
    <XStack
      width={52}
      padding={2}
      justifyContent={value ? 'flex-end' : 'flex-start'}
      borderRadius="$pill"
      backgroundColor={value ? '$primary' : '$muted'}
      opacity={disabled ? 0.5 : 1}
    >
      <Circle size={27} backgroundColor="$surface" />
    </XStack>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={Boolean(value)}
      title={label}
      subtitle={hint}
      trailing={track}
      disabled={disabled}
      onPress={() => onChange(!value)}
    />
  );
}
