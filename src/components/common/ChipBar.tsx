import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { useContentMargin } from '../../hooks/useContentMargin';

/** A row of chips that scrolls to the screen's edges, or wraps, as on a tablet. Its parent is padded. */
export function ChipBar({
  shouldWrap = false,
  children,
}: PropsWithChildren<{ shouldWrap?: boolean }>) {
  if (useContentMargin() > 0 || shouldWrap) {
    return <View className="-my-1.5 flex-row flex-wrap gap-x-2">{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-1.5 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
