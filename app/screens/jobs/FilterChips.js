import { X } from '@tamagui/lucide-icons/icons/X';

import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { Touchable } from '../../components/Touchable';
import { SIZE } from '../../theme/metrics';

const BUTTON_STYLE = { minHeight: SIZE.touch, maxWidth: '100%', justifyContent: 'center' };

/** filters are { name, label }. A tap passes the filter's name to onRemove. */
export function FilterChips({ filters, onRemove }) {
  if (filters.length === 0) return null;
  return (
    <ChipGroup>
      {filters.map(({ name, label }) => (
        <Touchable
          key={name}
          aria-label={`Remove filter: ${label}`}
          style={BUTTON_STYLE}
          onPress={() => onRemove(name)}
        >
          <Chip
            icon={X}
            label={label}
            paddingVertical="$sm"
            borderWidth={1}
            borderColor="$primary"
          />
        </Touchable>
      ))}
    </ChipGroup>
  );
}
