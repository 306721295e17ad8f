import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/** Holds a list's search field and chips above its QueryView, so they stay while results load. */
export function ListControls({ children }: PropsWithChildren) {
  return (
    // The negative margin overlaps part of the list's own top padding.
    <View className="z-10 -mb-2 w-full max-w-content gap-3 self-center bg-background px-4 pb-2 pt-4">
      {children}
    </View>
  );
}
