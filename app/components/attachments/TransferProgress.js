import { YStack } from 'tamagui';

import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

export function TransferProgress({ label, percent }) {
  return (
    <YStack marginTop="$xs" gap="$xs">
      <ProgressBar label={label} percent={percent} />
      <Text variant="caption">{`${label} · ${percent}%`}</Text>
    </YStack>
  );
}
