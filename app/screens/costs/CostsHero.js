import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { HeroCard } from '../../components/HeroCard';
import { HeroFigure } from '../../components/HeroFigure';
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
      <HeroFigure>{formatPence(costs.totalPence)}</HeroFigure>
      {hasDependants && (
        <ChipGroup>
          {costs.people.map(({ dependant, totalPence }) => (
            <Chip
              key={dependant?.id ?? SELF_ID}
              tone="hero"
              label={`${getPayerName(dependant)} ${formatPence(totalPence)}`}
            />
          ))}
        </ChipGroup>
      )}
      <Text variant="caption" color="$onHero">
        {describeCostBasis(costs, application)}
      </Text>
    </HeroCard>
  );
}
