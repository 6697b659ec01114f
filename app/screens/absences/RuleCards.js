import { memo } from 'react';
import { XStack, YStack } from 'tamagui';

import { AbsenceChart } from './AbsenceChart';
import { STATUS_TONES } from './statusTones';
import { AbsenceStatusChip } from '../../components/AbsenceStatusChip';
import { Card, Divider } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { RouteNotices } from '../../components/RouteNotices';
import { Heading, Text } from '../../components/Text';
import { buildChartSeries } from '../../domain/absences/chartSeries';
import { getAbsenceStatus } from '../../domain/absences/evaluateAbsences';
import { listRuleNotices } from '../../domain/absences/ruleNotices';
import { countPeriodDays, describeWindow, getRuleTitle } from '../../domain/absences/ruleSummaries';
import { formatDate } from '../../domain/format';
import { evaluateRules } from '../../domain/route/absenceStatus';
import { useDisplayedAbsences } from '../../hooks/useDisplayedAbsences';

/** One card for each absence rule of a person's plan. The first rule with days to plot has the chart. */
export const RuleCards = memo(function RuleCards({ plan }) {
  const evaluations = evaluateRules(plan);
  if (evaluations.length === 0) {
    return (
      <Notice text="We check no day limit for this person. Application forms can still ask for their trips." />
    );
  }

  const chartedEvaluation = evaluations.find(
    ({ outcome, totals, isConditional }) => outcome && !isConditional && totals[0]?.dayCount > 0,
  );
  return evaluations.map((evaluation) => (
    <Card key={evaluation.rule.id}>
      {evaluations.length > 1 && <Heading variant="label">{getRuleTitle(evaluation)}</Heading>}
      <RuleTotals evaluation={evaluation} plan={plan} hasChart={evaluation === chartedEvaluation} />
      <RouteNotices notices={listRuleNotices(evaluation, plan)} />
    </Card>
  ));
});

function RuleTotals({ evaluation, plan, hasChart }) {
  const { rule, outcome, totals } = evaluation;
  if (totals.length === 0) {
    const dayCount = countPeriodDays(outcome, plan);
    return (
      <TotalHeadline
        dayCount={dayCount}
        unit={dayCount === 1 ? 'day away' : 'days away'}
        status="ok"
        caption={`Since ${formatDate(outcome.period.startDate)}. This route has no day limit.`}
      />
    );
  }
  return totals.map((total, index) => {
    const status = getAbsenceStatus([total], rule);
    const caption = describeWindow(total, rule);
    return (
      <YStack key={total.kind} gap="$sm">
        {index > 0 && <Divider marginVertical="$xs" />}
        <TotalHeadline
          dayCount={total.dayCount}
          unit={`of ${total.maxDays} days`}
          status={status}
          caption={caption}
        />
        {hasChart && index === 0 ? (
          <AbsenceChart series={buildChartSeries(evaluation, plan)} />
        ) : (
          <ProgressBar
            label={caption}
            percent={(total.dayCount / total.maxDays) * 100}
            tone={STATUS_TONES[status]}
          />
        )}
      </YStack>
    );
  });
}

function TotalHeadline({ dayCount, unit, status, caption }) {
  const displayedStatus = useDisplayedAbsences({ status }).status;
  return (
    <YStack gap={2}>
      <XStack flexWrap="wrap" columnGap="$sm" alignItems="center" justifyContent="space-between">
        <Text variant="title" flexShrink={1}>
          {dayCount}
          <Text color="$muted" letterSpacing={0}>{` ${unit}`}</Text>
        </Text>
        <AbsenceStatusChip status={displayedStatus} />
      </XStack>
      <Text variant="caption">{caption}</Text>
    </YStack>
  );
}
