import { YStack } from 'tamagui';

import { Assumptions } from '../../components/Assumptions';
import { HeroCard } from '../../components/HeroCard';
import { HeroFigure } from '../../components/HeroFigure';
import { Text } from '../../components/Text';
import { getPronouns } from '../../domain/explanation/pronouns';
import { describeApplicationWindow, describeCondition } from '../../domain/explanation/summaries';
import { getShortName } from '../../domain/family/dependants';
import { formatDate } from '../../domain/format';

export function EligibilityHero({ stage, plan }) {
  const { outcomes, planned } = stage;
  const subject = plan.dependant ? `${getShortName(plan.dependant)} is eligible` : 'Eligible';
  const { Your, your } = getPronouns(plan);
  return (
    <HeroCard tone={planned.restartDate ? 'danger' : 'primary'}>
      <Text variant="strong" color="$onHero">
        {subject} for {planned.pathway.stage} on
      </Text>
      {outcomes.map((outcome, index) => (
        <YStack key={outcome.eligibilityDate}>
          {index > 0 && (
            <Text variant="strong" color="$onHero" marginTop="$xs">
              or on
            </Text>
          )}
          <HeroFigure>{formatDate(outcome.eligibilityDate)}</HeroFigure>
          {outcomes.length > 1 && (
            <Text variant="label" color="$onHero">
              {describeCondition(outcome)}
            </Text>
          )}
          <Text variant="caption" color="$onHero">
            {describeApplicationWindow(outcome)}
          </Text>
          {outcome.restartDate && (
            <Text variant="caption" color="$onHero">
              {Your} days away go over the limit, so {your} time restarts.
            </Text>
          )}
        </YStack>
      ))}
      <Assumptions plan={plan} color="$onHero" />
    </HeroCard>
  );
}
