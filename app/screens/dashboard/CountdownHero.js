import { XStack } from 'tamagui';

import { Chip } from '../../components/Chip';
import { HeroCard } from '../../components/HeroCard';
import { HeroFigure } from '../../components/HeroFigure';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';

/** Shows either a headline or a number of days. */
export function CountdownHero({
  tone,
  title,
  chip,
  headline,
  dayCount,
  dayCountSuffix,
  percent,
  startLabel,
  endLabel,
}) {
  return (
    <HeroCard tone={tone}>
      <XStack flexWrap="wrap" gap="$sm" alignItems="center" justifyContent="space-between">
        <Text variant="strong" color="$onHero" flexShrink={1}>
          {title}
        </Text>
        <Chip tone="hero" {...chip} />
      </XStack>
      {headline ? (
        <HeroFigure>{headline}</HeroFigure>
      ) : (
        <XStack flexWrap="wrap" columnGap="$sm" alignItems="baseline">
          <Text variant="display" color="$onHero" maxFontSizeMultiplier={1.5}>
            {dayCount.toLocaleString('en-GB')}
          </Text>
          <Text
            fontSize={18}
            color="$onHero"
            flexShrink={1}
          >{`${dayCount === 1 ? 'day' : 'days'} ${dayCountSuffix}`}</Text>
        </XStack>
      )}
      {percent !== undefined && (
        <ProgressBar tone="hero" label="Visa time used" percent={percent} />
      )}
      <XStack flexWrap="wrap" columnGap="$sm" justifyContent="space-between">
        <Text variant="caption" color="$onHero" flexShrink={1}>
          {startLabel}
        </Text>
        {endLabel && (
          <Text variant="caption" color="$onHero">
            {endLabel}
          </Text>
        )}
      </XStack>
    </HeroCard>
  );
}
