import { useWindowDimensions } from 'react-native';

/** Sizes a column of a wrapping row. minWidth grows with the text, so large text stacks the columns. */
export function useColumnStyle(minWidth) {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale };
}
