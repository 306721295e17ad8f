import clsx from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The surface behind a header, which extends under the status bar. */
export function HeaderBar({
  hasBorder = true,
  children,
}: PropsWithChildren<{ hasBorder?: boolean }>) {
  const { top } = useSafeAreaInsets();
  return (
    <View
      className={clsx('border-border bg-surface', hasBorder && 'border-b')}
      style={{ paddingTop: top }}
    >
      <View className="w-full max-w-content self-center">{children}</View>
    </View>
  );
}
