import { X } from '@tamagui/lucide-icons/icons/X';
import { Keyboard } from 'react-native';
import { XStack } from 'tamagui';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, FieldBox } from './Field';

/** A field whose value is chosen in a picker that onPress opens. */
export function PickerField({
  label,
  hint,
  error,
  text,
  placeholder,
  icon: Icon,
  onPress,
  onClear,
}) {
  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <XStack alignItems="center">
        <Touchable
          aria-label={`${label}: ${text || placeholder}`}
          style={{ flex: 1 }}
          onPress={handlePress}
        >
          <FieldBox isInvalid={Boolean(error)}>
            <Text flex={1} paddingVertical="$md" color={text ? '$text' : '$muted'}>
              {text || placeholder}
            </Text>
            <Icon size={18} color="$muted" />
          </FieldBox>
        </Touchable>
        {onClear && text ? (
          <IconButton icon={X} tone="neutral" label={`Clear ${label}`} onPress={onClear} />
        ) : null}
      </XStack>
    </Field>
  );
}
