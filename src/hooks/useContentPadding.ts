import { useWindowDimensions } from 'react-native';
import { FLOATING_BUTTON_CLEARANCE, MAX_CONTENT_WIDTH, SCREEN_PADDING } from '../theme/layout';
import { useBottomInset } from './useBottomInset';

/** Returns the padding of a screen's scrolling content, which also centres it on a tablet. */
export function useContentPadding(hasFloatingButton = false) {
  const { width } = useWindowDimensions();
  const bottomInset = useBottomInset();
  return {
    paddingHorizontal: SCREEN_PADDING + Math.max(0, (width - MAX_CONTENT_WIDTH) / 2),
    paddingTop: SCREEN_PADDING,
    paddingBottom: bottomInset + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 24),
  };
}
