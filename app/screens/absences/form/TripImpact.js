import { memo } from 'react';
import { XStack, YStack } from 'tamagui';

import { AbsenceStatusChip } from '../../../components/AbsenceStatusChip';
import { ProgressBar } from '../../../components/ProgressBar';
import { RouteNotices } from '../../../components/RouteNotices';
import { Text } from '../../../components/Text';
import { assessTrip } from '../../../domain/absences/assessTrip';
import { countAbsentDays } from '../../../domain/absences/calendar';
import {
  describeUsage,
  describeWindowLength,
  getRuleTitle,
} from '../../../domain/absences/ruleSummaries';
import { describeLatestReturn, listTripConsequences } from '../../../domain/absences/tripAdvice';
import { listReturnNotices } from '../../../domain/absences/tripNotices';
import { formatCount, formatDate } from '../../../domain/format';
import { findHighestTotal } from '../../../domain/route/absenceStatus';
import { TONES } from '../../../theme/colors';
import { STATUS_TONES } from '../statusTones';

/** Shows what the dates being picked do to one person's limits and eligibility. */
export const TripImpact = memo(function TripImpact({
  plan,
  trip,
  hasReturn,
  isSponsorTravelling,
  personName,
}) {
  const assessment = assessTrip(plan, trip, { isSponsorTravelling });
  const latestReturn = describeLatestReturn(assessment);
  const { color, background } = TONES[STATUS_TONES[assessment.status]];
  const title = hasReturn
    ? `${formatCount(countAbsentDays(trip, plan.today), 'day')} away`
    : 'Before this trip';

  return (
    <>
      <YStack
        aria-live="polite"
        padding={14}
        gap="$sm"
        borderRadius="$field"
        backgroundColor={background}
      >
        <XStack flexWrap="wrap" gap="$xs" alignItems="center" justifyContent="space-between">
          <Text variant="strong" color={color} flexShrink={1}>
            {[personName, title].filter(Boolean).join(' · ')}
          </Text>
          <AbsenceStatusChip status={assessment.status} backgroundColor="$surface" />
        </XStack>
        {assessment.checks.map((check) => (
          <LimitUsage key={check.rule.id} check={check} color={color} />
        ))}
        {latestReturn && (
          <Text variant="caption" color={color}>
            {latestReturn.text}{' '}
            <Text variant="label" color={color}>
              {formatDate(latestReturn.date)}
            </Text>
            .
          </Text>
        )}
        {listTripConsequences(assessment).map((sentence) => (
          <Text key={sentence} variant="caption" color={color}>
            {sentence}
          </Text>
        ))}
      </YStack>
      <RouteNotices notices={listReturnNotices(assessment)} />
    </>
  );
});

function LimitUsage({ check, color }) {
  const total = findHighestTotal(check.totals);
  const windowText =
    total.kind === 'continuous' ? 'one trip' : describeWindowLength(total.kind, check.rule);
  const label = `${getRuleTitle(check)}, in ${windowText}`;
  return (
    <YStack gap="$xs">
      <XStack flexWrap="wrap" columnGap="$sm" alignItems="flex-end" justifyContent="space-between">
        <Text variant="caption" color={color} flexShrink={1}>
          {label}
        </Text>
        <Text variant="strong" color={color}>
          {describeUsage(total)}
        </Text>
      </XStack>
      <ProgressBar
        label={label}
        percent={(total.dayCount / total.maxDays) * 100}
        tone={STATUS_TONES[check.status]}
      />
    </YStack>
  );
}
