import { useWindowDimensions } from 'react-native';

/** Returns a `numberOfLines` that holds as much text as `lineCount` does at the default text size. */
export function useScaledLineCount(lineCount: number): number {
  return Math.ceil(lineCount * useWindowDimensions().fontScale);
}
