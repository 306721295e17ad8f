import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH } from '../theme/layout';

/** Returns the width on each side of the centred content column, which is 0 on a phone. */
export function useContentMargin(): number {
  const { width } = useWindowDimensions();
  return Math.max(0, (width - MAX_CONTENT_WIDTH) / 2);
}
