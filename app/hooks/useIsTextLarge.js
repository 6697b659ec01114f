import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** Whether text needs the width that decoration and side-by-side layouts take. */
export function useIsTextLarge() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
