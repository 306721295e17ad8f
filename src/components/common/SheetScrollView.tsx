import { type PropsWithChildren, useState } from 'react';
import { ScrollView, View } from 'react-native';

/** A sheet's scrolling body. While it overflows, a line separates it from the footer. */
export function SheetScrollView({
  hasFooter,
  children,
}: PropsWithChildren<{ hasFooter: boolean }>) {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // Equal heights can differ by a fraction of a point after pixel rounding.
  const isOverflowing = contentHeight - viewportHeight > 1;
  return (
    <>
      <ScrollView
        className="grow-0"
        contentContainerClassName="gap-4 px-4 pb-4 pt-1"
        keyboardShouldPersistTaps="handled"
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
      >
        {children}
      </ScrollView>
      {hasFooter && isOverflowing && <View className="mb-3 h-px bg-border" />}
    </>
  );
}
