import { YStack } from 'tamagui';

import { Heading } from './Text';

export function Section({ title, children }) {
  return (
    <YStack gap="$sm" marginTop="$xs">
      <Heading variant="label">{title}</Heading>
      {children}
    </YStack>
  );
}
