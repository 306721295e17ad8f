import { FLOATING_BUTTON_CLEARANCE, SCREEN_PADDING } from '../theme/layout';
import { useBottomInset } from './useBottomInset';
import { useContentMargin } from './useContentMargin';

/** Returns the padding of a screen's scrolling content, which also centres it on a tablet. */
export function useContentPadding(hasFloatingButton = false) {
  const contentMargin = useContentMargin();
  const bottomInset = useBottomInset();
  return {
    paddingHorizontal: SCREEN_PADDING + contentMargin,
    paddingTop: SCREEN_PADDING,
    paddingBottom: bottomInset + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 24),
  };
}
