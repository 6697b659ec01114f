import { XStack } from 'tamagui';

import { ListCard } from '../../components/Card';
import { Text } from '../../components/Text';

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
      <Text flex={1}>{label}</Text>
      <Text
        variant={variant ?? 'body'}
        color="$muted"
        width="16%"
        textAlign="right"
        maxFontSizeMultiplier={1.2}
      >
        {currentValue}
      </Text>
      <Text variant={variant ?? 'strong'} width="24%" textAlign="right" maxFontSizeMultiplier={1.2}>
        {backupValue}
      </Text>
    </XStack>
  );
}
