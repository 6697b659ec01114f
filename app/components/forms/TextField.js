import { useState } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';
import { useTheme } from 'tamagui';

import { Field, FieldBox } from './Field';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../theme/typography';

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  paddingVertical: 14,
  fontFamily: FONT_FAMILIES.body,
  fontSize: TEXT_VARIANTS.body.fontSize,
  outlineStyle: 'solid',
  outlineWidth: 0,
};
const MULTILINE_MIN_HEIGHT = 120;
const FILLING_STYLE = { minHeight: 0, alignSelf: 'stretch' };

/** With fillsParent, a multiline field takes its parent's height and scrolls its own text. */
export function TextField({
  label,
  hint,
  error,
  leading,
  trailing,
  fillsParent = false,
  style,
  value,
  onChange,
  ...inputProps
}) {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontScale } = useWindowDimensions();
  const multilineStyle = { minHeight: MULTILINE_MIN_HEIGHT * fontScale, textAlignVertical: 'top' };
  const flex = fillsParent ? 1 : undefined;
  return (
    <Field label={label} hint={hint} error={error} flex={flex}>
      <FieldBox isFocused={isFocused} isInvalid={Boolean(error)} flex={flex}>
        {leading}
        <TextInput
          aria-label={label}
          value={value ?? ''}
          placeholderTextColor={theme.muted.val}
          style={[
            INPUT_STYLE,
            inputProps.multiline && multilineStyle,
            fillsParent && FILLING_STYLE,
            { color: theme.text.val },
            style,
          ]}
          // Pasted text can hold NUL, which is invisible and which the server refuses.
          onChangeText={(text) => onChange(text.replaceAll('\0', ''))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {trailing}
      </FieldBox>
    </Field>
  );
}
