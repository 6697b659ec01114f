import { XStack } from 'tamagui';

import { Card } from '../../components/Card';
import { Heading, Text } from '../../components/Text';
import { parseDraft } from '../../domain/cv/draftText';

export function DraftPreview({ draftText }) {
  return (
    <Card gap="$xs">
      {parseDraft(draftText).map(({ lineIndex, ...line }) => (
        <DraftLine key={lineIndex} {...line} />
      ))}
    </Card>
  );
}

function DraftLine({ kind, text }) {
  if (kind === 'name') return <Heading>{text}</Heading>;
  if (kind === 'heading') {
    return (
      <Heading variant="label" color="$primary" marginTop="$md">
        {text}
      </Heading>
    );
  }
  if (kind === 'entry') {
    return (
      <Text variant="label" color="$text" marginTop="$xs">
        {text}
      </Text>
    );
  }
  return (
    <XStack gap="$sm">
      {kind === 'bullet' && (
        <Text aria-hidden variant="caption">
          •
        </Text>
      )}
      <Text variant="caption" color="$text" flex={1}>
        {text}
      </Text>
    </XStack>
  );
}
