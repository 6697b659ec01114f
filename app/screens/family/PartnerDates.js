import { useNavigation } from '@react-navigation/native';
import { YStack } from 'tamagui';

import { DetailCell, DetailGrid } from './DetailGrid';
import { AbsenceStatusChip } from '../../components/AbsenceStatusChip';
import { Assumptions } from '../../components/Assumptions';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { describeApplicationWindow, describeCondition } from '../../domain/explanation/summaries';
import { formatDate } from '../../domain/format';
import { summarizeAbsences } from '../../domain/route/absenceStatus';
import { useDisplayedAbsences } from '../../hooks/useDisplayedAbsences';

/** A partner's own eligibility dates and absence status, which open their calculation. */
export function PartnerDates({ plan }) {
  const navigation = useNavigation();
  const { outcomes } = plan.nextStage;
  const isDateKnown = outcomes.length === 1;
  const summary = summarizeAbsences(plan);
  const { status, dayCountText, maxDays, conditionText } = useDisplayedAbsences(summary);
  const stageLabel = plan.settlement ? 'Eligible on' : 'Citizenship from';

  return (
    <Touchable onPress={() => navigation.navigate('Eligibility', { personId: plan.dependant.id })}>
      <YStack gap="$sm">
        <DetailGrid>
          {outcomes.map((outcome) => (
            <DetailCell
              key={outcome.eligibilityDate}
              label={isDateKnown ? stageLabel : describeCondition(outcome)}
              value={formatDate(outcome.eligibilityDate)}
            >
              <Text variant="caption">{describeApplicationWindow(outcome)}</Text>
            </DetailCell>
          ))}
          <DetailCell
            label="Days away"
            value={maxDays ? `${dayCountText} of ${maxDays}` : 'No day limit'}
          >
            {conditionText && <Text variant="caption">{conditionText}</Text>}
            <AbsenceStatusChip status={status} alignSelf="flex-start" />
          </DetailCell>
        </DetailGrid>
        <Assumptions plan={plan} />
        <Text variant="label" color="$primary">
          How we worked it out
        </Text>
      </YStack>
    </Touchable>
  );
}
