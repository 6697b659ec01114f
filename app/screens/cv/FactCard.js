import { XStack } from 'tamagui';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';

const KIND_LABELS = {
  number: 'New number',
  date: 'New date',
  skill: 'New skill',
  name: 'New name or title',
};
const BUTTON_STYLE = { flexGrow: 1 };

export function FactCard({ fact, onConfirm, onRemove }) {
  return (
    <Card>
      <XStack flexWrap="wrap" gap="$sm" alignItems="center" justifyContent="space-between">
        <Text variant="strong">{fact.text}</Text>
        <Chip tone="warning" label={KIND_LABELS[fact.kind]} />
      </XStack>
      <Text variant="caption">{fact.line}</Text>
      <XStack flexWrap="wrap" gap="$sm">
        <Button
          variant="soft"
          label="It is true"
          aria-label={`It is true: ${fact.text}`}
          style={BUTTON_STYLE}
          onPress={onConfirm}
        />
        <Button
          variant="dangerText"
          label="Remove"
          aria-label={`Remove: ${fact.text}`}
          style={BUTTON_STYLE}
          onPress={onRemove}
        />
      </XStack>
    </Card>
  );
}
