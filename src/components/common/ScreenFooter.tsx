import type { PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useBottomInset } from '../../hooks/useBottomInset';

/** Holds a screen's main action at the bottom, and above the keyboard while it is open. */
export function ScreenFooter({
  onLayout,
  children,
}: PropsWithChildren<Pick<ViewProps, 'onLayout'>>) {
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View className="border-t border-border bg-surface" style={{ paddingBottom: bottomInset }}>
        <View onLayout={onLayout} className="w-full max-w-content gap-2 self-center px-4 py-3">
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}
