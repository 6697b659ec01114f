import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

/** Each weight is a family of its own, because a font loaded at run time has a single weight. */
export const FONT_FAMILIES = {
  body: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  heading: 'Inter_700Bold',
};

export const TEXT_VARIANTS = {
  display: { fontFamily: '$heading', fontSize: 56, lineHeight: 62, letterSpacing: -1.5 },
  hero: { fontFamily: '$heading', fontSize: 38, lineHeight: 46, letterSpacing: -0.5 },
  title: { fontFamily: '$heading', fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: '$heading', fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  button: { fontFamily: '$strong', fontSize: 18, lineHeight: 24 },
  body: { fontFamily: '$body', fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: '$strong', fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: '$body', fontSize: 14, lineHeight: 19, color: '$muted' },
  label: { fontFamily: '$strong', fontSize: 14, lineHeight: 19, color: '$muted' },
  chip: { fontFamily: '$strong', fontSize: 13, lineHeight: 18 },
};
