import { XStack } from 'tamagui';

import { ListCard } from '../../components/Card';
import { Text } from '../../components/Text';

// Three columns do not fit at a larger scale.
const MAX_FONT_SCALE = 1.4;

/** rows is the result of compareContents. */
export function ContentsTable({ rows }) {
  return (
    <ListCard>
      <TableRow aria-hidden variant="caption" cells={['', 'Now', 'Backup']} />
      {rows.map(({ label, currentCount, backupCount }) => (
        <TableRow
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${currentCount} now, ${backupCount} in the backup`}
          cells={[label, currentCount, backupCount]}
        />
      ))}
    </ListCard>
  );
}

function TableRow({ cells: [label, currentValue, backupValue], variant, ...props }) {
  return (
    <XStack paddingVertical="$md" gap="$sm" alignItems="center" {...props}>
      <Text flex={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
      <Text
        variant={variant ?? 'body'}
        color="$muted"
        width="17%"
        textAlign="right"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {currentValue}
      </Text>
      <Text
        variant={variant ?? 'strong'}
        width="28%"
        textAlign="right"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {backupValue}
      </Text>
    </XStack>
  );
}
