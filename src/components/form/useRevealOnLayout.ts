import { useContext, useRef } from 'react';
import type { View } from 'react-native';
import { FormScrollContext } from './FormScrollContext';

/** Returns props for a View in a FormBody. If `onRevealed` is set, layout scrolls to the view. */
export function useRevealOnLayout(onRevealed: (() => void) | undefined) {
  const ref = useRef<View>(null);
  const scrollToView = useContext(FormScrollContext);

  function revealView() {
    if (onRevealed && ref.current) {
      scrollToView?.(ref.current);
      onRevealed();
    }
  }

  return { ref, onLayout: revealView };
}
