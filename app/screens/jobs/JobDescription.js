import { useState } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';

const MAX_UNCOLLAPSED_LENGTH = 500;
const COLLAPSED_LINE_COUNT = 8;

export function JobDescription({ text }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!text) return null;

  const isCollapsed = text.length > MAX_UNCOLLAPSED_LENGTH && !isExpanded;
  return (
    <Section title="About the job">
      <Card>
        <Text numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>{text}</Text>
        {isCollapsed && (
          <Button variant="text" label="Read more" onPress={() => setIsExpanded(true)} />
        )}
      </Card>
    </Section>
  );
}
