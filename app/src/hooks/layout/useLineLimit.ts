import { useWindowDimensions } from 'react-native';

/** Scales `lineCount` with the font, so that truncation hides no more of a text at a large font scale. */
export function useLineLimit(lineCount: number): number {
  return Math.round(lineCount * Math.max(1, useWindowDimensions().fontScale));
}
