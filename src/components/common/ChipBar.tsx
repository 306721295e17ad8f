import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

/** A row of chips that scrolls to the screen's edges. Place it inside padded content. */
export function ChipBar({ children }: PropsWithChildren) {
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
