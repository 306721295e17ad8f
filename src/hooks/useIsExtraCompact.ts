import { useWindowDimensions } from 'react-native';

const MIN_COMPACT_WIDTH = 260;

/** True where text is so large that a line holds only a few words: over 150% on a typical phone. */
export function useIsExtraCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_COMPACT_WIDTH;
}
