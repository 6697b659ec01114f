import { YStack } from 'tamagui';

import { ChoiceField } from '../../components/forms/ChoiceField';
import { Text } from '../../components/Text';
import { formatDate } from '../../domain/format';

const OPTIONS = [
  { value: true, title: 'Yes', description: 'Your permission continued while you waited.' },
  {
    value: false,
    title: 'No',
    description:
      'Your time starts again after the gap. Some gaps are forgiven, so ask a solicitor.',
  },
];

/** Asks whether the next application was made by expiryDate. value is null while unanswered. */
export function GapField({ expiryDate, ...props }) {
  const question = `Did you apply on or before ${formatDate(expiryDate)}, when the earlier visa expired?`;
  return (
    <YStack gap="$sm">
      <Text variant="strong">{question}</Text>
      <ChoiceField label={question} options={OPTIONS} {...props} />
    </YStack>
  );
}
