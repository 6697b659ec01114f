import { darkColors, lightColors } from './colors';
import { FONT_FAMILIES } from './typography';

const getFont = (fontFamily) => ({ fontFamily, fontWeight: 'normal' });

function createNavigationTheme(colors, isDark) {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
    fonts: {
      regular: getFont(FONT_FAMILIES.body),
      medium: getFont(FONT_FAMILIES.strong),
      bold: getFont(FONT_FAMILIES.strong),
      heavy: getFont(FONT_FAMILIES.heading),
    },
  };
}

export const NAVIGATION_THEMES = {
  light: createNavigationTheme(lightColors, false),
  dark: createNavigationTheme(darkColors, true),
};
