import { Spinner, XStack } from 'tamagui';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { RADIUS } from '../theme/metrics';

const FOCUS_RING_STYLE = { borderRadius: RADIUS.button };
const VARIANTS = {
  primary: { background: '$primary', color: '$onPrimary', height: '$control', text: 'button' },
  danger: { background: '$danger', color: '$surface', height: '$control', text: 'button' },
  soft: { background: '$primarySoft', color: '$primary', height: '$touch', text: 'strong' },
  text: { background: 'transparent', color: '$primary', height: '$touch', text: 'strong' },
  dangerText: { background: 'transparent', color: '$danger', height: '$touch', text: 'strong' },
};

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  isBusy = false,
  disabled = false,
  style,
  ...props
}) {
  const { background, color, height, text } = disabled
    ? toDisabledAppearance(VARIANTS[variant])
    : VARIANTS[variant];
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[FOCUS_RING_STYLE, style]}
      {...props}
    >
      <XStack
        minHeight={height}
        paddingHorizontal="$lg"
        paddingVertical="$sm"
        gap="$sm"
        alignItems="center"
        justifyContent="center"
        borderRadius="$button"
        backgroundColor={background}
      >
        {isBusy && <Spinner aria-hidden color={color} />}
        {!isBusy && !isTextLarge && Icon && <Icon size={20} color={color} flexShrink={0} />}
        <Text variant={text} color={color} textAlign="center" flexShrink={1}>
          {label}
        </Text>
      </XStack>
    </Touchable>
  );
}

/** Grey instead of faded, because a disabled label can carry information, such as a countdown. */
function toDisabledAppearance(appearance) {
  const background = appearance.background === 'transparent' ? 'transparent' : '$track';
  return { ...appearance, background, color: '$muted' };
}
