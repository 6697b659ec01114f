import { Circle, XStack } from 'tamagui';

import { ListRow } from '../ListRow';

const ON_APPEARANCE = {
  track: { justifyContent: 'flex-end', borderColor: '$primary', backgroundColor: '$primary' },
  thumb: { size: 26, marginRight: 1, backgroundColor: '$onPrimary' },
};
const OFF_APPEARANCE = {
  track: { borderColor: '$muted', backgroundColor: '$sunken' },
  thumb: { size: 18, marginLeft: 5, backgroundColor: '$muted' },
};

/** A labelled switch, whose whole row is the touch target. */
export function SwitchField({ label, hint, value, disabled, onChange }) {
  const appearance = value ? ON_APPEARANCE : OFF_APPEARANCE;
  const track = (
    <XStack
      width={52}
      height={32}
      alignItems="center"
      borderWidth={2}
      borderRadius="$pill"
      opacity={disabled ? 0.5 : 1}
      {...appearance.track}
    >
      <Circle {...appearance.thumb} />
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
