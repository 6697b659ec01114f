import { useWindowDimensions } from 'react-native';

import { Text } from './Text';

const MIN_SCREEN_WIDTH = 320;

/**
 * The date or amount of a HeroCard. It cannot wrap and already fills the narrowest screen, so it
 * grows only as far as this screen is wider.
 */
export function HeroFigure(props) {
  const { width } = useWindowDimensions();
  const maxScale = Math.max(1, width / MIN_SCREEN_WIDTH);
  return <Text variant="hero" color="$onHero" maxFontSizeMultiplier={maxScale} {...props} />;
}
