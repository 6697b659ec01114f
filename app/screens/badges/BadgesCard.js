import { useSelector } from 'react-redux';
import { YStack } from 'tamagui';

import { BadgeMedal } from './BadgeMedal';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { groupBy } from '../../domain/collections';
import { formatCount } from '../../domain/format';
import { selectRecords } from '../../store/records/selectors';

export function BadgesCard() {
  const badges = useSelector((state) => selectRecords(state, 'badge'));
  const badgesByKind = groupBy(badges, ({ kind }) => kind);
  const stepCount = badgesByKind.get('step_complete')?.length;
  const labels = {
    first_doc: 'First document',
    step_complete: stepCount ? `${formatCount(stepCount, 'step')} done` : 'First step',
    ready_100: '100% ready',
  };

  return (
    <Card flexDirection="row" paddingHorizontal="$sm" gap="$xs">
      {Object.entries(labels).map(([kind, label]) => (
        <YStack
          key={kind}
          accessible
          role="img"
          aria-label={`${label} badge, ${badgesByKind.has(kind) ? 'earned' : 'not earned yet'}`}
          flex={1}
          flexBasis={0}
          gap="$xs"
          alignItems="center"
        >
          <BadgeMedal kind={kind} isEarned={badgesByKind.has(kind)} />
          <Text variant="caption" textAlign="center" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </YStack>
      ))}
    </Card>
  );
}
