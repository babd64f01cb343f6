import { useWindowDimensions, type ViewStyle } from 'react-native';

/**
 * Returns the style of a column that fills a wrapping row. Its neighbours move to the next line
 * before it becomes narrower than `minWidth` multiplied by the user's font scale.
 */
export function useColumnStyle(minWidth: number): ViewStyle {
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * useWindowDimensions().fontScale };
}
