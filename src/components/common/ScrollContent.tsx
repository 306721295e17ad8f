import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useRefreshControl } from '../../hooks/useRefreshControl';

interface ScrollContentProps extends PropsWithChildren {
  onRefresh?(): Promise<unknown>;
  hasFloatingButton?: boolean;
}

/** The padded, scrolling body of a screen that has no long list and no text input. */
export function ScrollContent({ onRefresh, hasFloatingButton, children }: ScrollContentProps) {
  const padding = useContentPadding(hasFloatingButton);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      contentContainerStyle={padding}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
    >
      <View className="gap-3">{children}</View>
    </ScrollView>
  );
}
