import { Search } from '@tamagui/lucide-icons/icons/Search';
import { X } from '@tamagui/lucide-icons/icons/X';
import { XStack } from 'tamagui';

import { IconButton } from '../IconButton';
import { TextField } from './TextField';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';

const MAX_QUERY_LENGTH = 100;

/** A search box. label is read by screen readers only. trailing is an optional IconButton. */
export function SearchField({ label, value, trailing, onChange, ...inputProps }) {
  const isTextLarge = useIsTextLarge();
  return (
    <TextField
      aria-label={label}
      value={value}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={!isTextLarge && <Search size={20} color="$muted" />}
      trailing={
        <XStack marginRight={-10}>
          {value ? (
            <IconButton icon={X} tone="neutral" label="Clear search" onPress={() => onChange('')} />
          ) : null}
          {trailing}
        </XStack>
      }
      onChange={onChange}
      {...inputProps}
    />
  );
}
