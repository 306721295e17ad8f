import { useWindowDimensions } from 'react-native';
import { MIN_REGULAR_WIDTH } from '../theme/layout';

/** True on a narrow phone or with large text, where side-by-side content should stack. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
