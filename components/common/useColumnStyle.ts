import { useWindowDimensions, type ViewStyle } from 'react-native';

/**
 * Returns the style of a column that fills a wrapping row. Its neighbours move to the next line
 * before it becomes narrower than `minWidth` multiplied by the user's font scale.
 */
export function useColumnStyle(minWidth: number): ViewStyle {
  // Yoga ignores `flexBasis` on a row's only flexible child when that child can also shrink.
  return { flexGrow: 1, flexBasis: minWidth * useWindowDimensions().fontScale, maxWidth: '100%' };
}
