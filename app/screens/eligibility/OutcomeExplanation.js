import { useSelector } from 'react-redux';
import { YStack } from 'tamagui';

import { Card, ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RouteNotices } from '../../components/RouteNotices';
import { SourceLink } from '../../components/SourceLink';
import { Heading, Text } from '../../components/Text';
import { listCalculationRows } from '../../domain/explanation/calculationRows';
import { describeDiscretion, listOutcomeNotices } from '../../domain/explanation/notices';
import { describeCondition } from '../../domain/explanation/summaries';
import { formatDate } from '../../domain/format';
import { selectAreAbsencesChecked } from '../../store/route/selectors';

export function OutcomeExplanation({ outcome, plan, isConditional }) {
  const areAbsencesChecked = useSelector(selectAreAbsencesChecked);
  const rows = listCalculationRows(outcome, plan, { areAbsencesChecked });
  return (
    <>
      <Heading marginTop="$xs">
        {isConditional ? describeCondition(outcome) : 'How we worked it out'}
      </Heading>
      <ListCard>
        {rows.map(({ title, detail, value }, index) => (
          <ListRow
            key={title}
            tile={<IconTile tone="neutral" size={30} borderRadius="$pill" text={index + 1} />}
            title={title}
            subtitle={detail}
            value={value}
          />
        ))}
      </ListCard>
      {outcome.discretionaryDate && (
        <Card>
          <Heading>Or {formatDate(outcome.discretionaryDate)}</Heading>
          <Text variant="caption">{describeDiscretion(outcome, plan)}</Text>
        </Card>
      )}
      <RouteNotices notices={listOutcomeNotices(outcome, plan)} />
      <YStack>
        <SourceLink source={outcome.pathway} />
        {outcome.rule.sourceUrl !== outcome.pathway.sourceUrl && (
          <SourceLink source={outcome.rule} label="Rules on days away" />
        )}
      </YStack>
    </>
  );
}
