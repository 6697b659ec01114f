import { useSelector } from 'react-redux';
import { YStack } from 'tamagui';

import { BadgeMedal } from './BadgeMedal';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { groupBy } from '../../domain/collections';
import { formatCount } from '../../domain/format';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { selectRecords } from '../../store/records/selectors';

const ROW_LAYOUT = {
  card: { flexDirection: 'row', paddingHorizontal: '$sm', gap: '$xs' },
  badge: { flex: 1, flexBasis: 0, gap: '$xs' },
  label: { textAlign: 'center' },
};
const LIST_LAYOUT = {
  card: { gap: '$md' },
  badge: { flexDirection: 'row', gap: '$md' },
  label: { flexShrink: 1 },
};

export function BadgesCard() {
  const badges = useSelector((state) => selectRecords(state, 'badge'));
  const layout = useIsTextLarge() ? LIST_LAYOUT : ROW_LAYOUT;
  const badgesByKind = groupBy(badges, ({ kind }) => kind);
  const stepCount = badgesByKind.get('step_complete')?.length;
  const labels = {
    first_doc: 'First document',
    step_complete: stepCount ? `${formatCount(stepCount, 'step')} done` : 'First step',
    ready_100: '100% ready',
  };

  return (
    <Card {...layout.card}>
      {Object.entries(labels).map(([kind, label]) => (
        <YStack
          key={kind}
          accessible
          role="img"
          aria-label={`${label} badge, ${badgesByKind.has(kind) ? 'earned' : 'not earned yet'}`}
          alignItems="center"
          {...layout.badge}
        >
          <BadgeMedal kind={kind} isEarned={badgesByKind.has(kind)} />
          <Text variant="caption" {...layout.label}>
            {label}
          </Text>
        </YStack>
      ))}
    </Card>
  );
}
