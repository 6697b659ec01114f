import { styled, XStack, YStack } from 'tamagui';

import { Text } from '../Text';
import { FieldError } from './FieldError';

/** Puts a label above a control, and its error or hint below. */
export function Field({ label, hint, error, children, ...props }) {
  return (
    <YStack gap={6} {...props}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" marginBottom="$xs">
          {hint}
        </Text>
      ) : null}
    </YStack>
  );
}

export const FieldBox = styled(XStack, {
  minHeight: '$control',
  paddingHorizontal: 14,
  gap: '$sm',
  alignItems: 'center',
  borderWidth: 1,
  borderRadius: '$field',
  borderColor: '$border',
  backgroundColor: '$surface',
  variants: {
    isFocused: { true: { borderColor: '$primary' } },
    isInvalid: { true: { borderColor: '$danger' } },
  },
});
