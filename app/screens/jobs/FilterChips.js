import { X } from '@tamagui/lucide-icons/icons/X';

import { ChipButton } from '../../components/ChipButton';
import { ChipGroup } from '../../components/ChipGroup';

/** filters are { name, label }. A tap passes the filter's name to onRemove. */
export function FilterChips({ filters, onRemove }) {
  if (filters.length === 0) return null;
  return (
    <ChipGroup>
      {filters.map(({ name, label }) => (
        <ChipButton
          key={name}
          aria-label={`Remove filter: ${label}`}
          icon={X}
          label={label}
          paddingVertical="$sm"
          borderWidth={1}
          borderColor="$primary"
          onPress={() => onRemove(name)}
        />
      ))}
    </ChipGroup>
  );
}
