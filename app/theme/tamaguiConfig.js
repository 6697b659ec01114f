import { createFont, createTamagui } from 'tamagui';

import { darkColors, lightColors } from './colors';
import { RADIUS, SIZE, SPACE } from './metrics';
import { FONT_FAMILIES, TEXT_VARIANTS } from './typography';

const fontEntries = Object.entries(FONT_FAMILIES).map(([name, family]) => [
  name,
  createFont({ family, size: { true: TEXT_VARIANTS.body.fontSize } }),
]);

// Tamagui requires a token named `true` in each group, as the group's default.
export const tamaguiConfig = createTamagui({
  fonts: Object.fromEntries(fontEntries),
  themes: { light: lightColors, dark: darkColors },
  tokens: {
    space: { ...SPACE, true: SPACE.lg },
    radius: { ...RADIUS, true: RADIUS.card },
    size: { ...SIZE, true: SIZE.touch },
    zIndex: { true: 0 },
  },
  settings: { defaultFont: 'body' },
});
