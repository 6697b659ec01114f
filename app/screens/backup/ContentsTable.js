import { XStack } from 'tamagui';

import { ListCard } from '../../components/Card';
import { Text } from '../../components/Text';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';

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

/** At large text sizes, the label has its own line above the two values. */
function TableRow({ cells: [label, currentValue, backupValue], variant, ...props }) {
  const isTextLarge = useIsTextLarge();
  const labelWidth = isTextLarge ? '100%' : '50%';
  const [currentWidth, backupWidth] = isTextLarge ? ['50%', '50%'] : ['20%', '30%'];
  return (
    <XStack
      flexWrap={isTextLarge ? 'wrap' : 'nowrap'}
      paddingVertical="$md"
      alignItems="center"
      justifyContent="flex-end"
      {...props}
    >
      {label ? <Text width={labelWidth}>{label}</Text> : null}
      <Text variant={variant ?? 'body'} color="$muted" width={currentWidth} textAlign="right">
        {currentValue}
      </Text>
      <Text variant={variant ?? 'strong'} width={backupWidth} textAlign="right">
        {backupValue}
      </Text>
    </XStack>
  );
}
