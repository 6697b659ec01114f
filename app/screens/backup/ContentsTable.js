import { XStack, YStack } from 'tamagui';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';

const describeCounts = ({ currentCount, backupCount }) =>
  `${currentCount} now, ${backupCount} in the backup`;

const getGroupProps = (row) => ({
  accessible: true,
  role: 'group',
  'aria-label': `${row.label}: ${describeCounts(row)}`,
});

/** rows is the result of compareContents. Large text gets a list, as three columns do not fit. */
export function ContentsTable({ rows }) {
  const isTextLarge = useIsTextLarge();
  if (isTextLarge) {
    return (
      <ListCard>
        {rows.map((row) => (
          <YStack key={row.label} {...getGroupProps(row)}>
            <ListRow title={row.label} subtitle={describeCounts(row)} />
          </YStack>
        ))}
      </ListCard>
    );
  }
  return (
    <ListCard>
      <TableRow aria-hidden variant="caption" cells={['', 'Now', 'Backup']} />
      {rows.map((row) => (
        <TableRow
          key={row.label}
          {...getGroupProps(row)}
          cells={[row.label, row.currentCount, row.backupCount]}
        />
      ))}
    </ListCard>
  );
}

function TableRow({ cells: [label, currentValue, backupValue], variant, ...props }) {
  return (
    <XStack paddingVertical="$md" gap="$sm" alignItems="center" {...props}>
      <Text flex={1}>{label}</Text>
      <Text variant={variant ?? 'body'} color="$muted" width="18%" textAlign="right">
        {currentValue}
      </Text>
      <Text variant={variant ?? 'strong'} width="30%" textAlign="right">
        {backupValue}
      </Text>
    </XStack>
  );
}
