import { XStack } from 'tamagui';

import { Chip } from '../../components/Chip';
import { HeroCard } from '../../components/HeroCard';
import { Text } from '../../components/Text';
import { describeCostBasis, getPayerName } from '../../domain/costs/descriptions';
import { formatPence } from '../../domain/format';
import { SELF_ID } from '../../domain/ids';

export function CostsHero({ costs, application }) {
  const hasDependants = costs.people.some(({ dependant }) => dependant);
  return (
    <HeroCard>
      <Text variant="strong" color="$onHero">
        Still to pay
      </Text>
      <Text variant="hero" color="$onHero" maxFontSizeMultiplier={1.1}>
        {formatPence(costs.totalPence)}
      </Text>
      {hasDependants && (
        <XStack flexWrap="wrap" gap="$xs">
          {costs.people.map(({ dependant, totalPence }) => (
            <Chip
              key={dependant?.id ?? SELF_ID}
              tone="hero"
              label={`${getPayerName(dependant)} ${formatPence(totalPence)}`}
            />
          ))}
        </XStack>
      )}
      <Text variant="caption" color="$onHero">
        {describeCostBasis(costs, application)}
      </Text>
    </HeroCard>
  );
}
